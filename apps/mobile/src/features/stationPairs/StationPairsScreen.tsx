import TrainFront from 'lucide-react-native/icons/train-front';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { formatIsoDate, getMidnightMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { EndpointCard, type EndpointField } from '../planner/EndpointCard';
import { openRide } from '../planner/openRide';
import { useEndpointName } from '../planner/useEndpointName';
import { DateChip } from './DateChip';
import { PairList } from './PairList';
import { useLastPair } from './store';

export function StationPairsScreen({ route }: ScreenProps<'StationPairs'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getEndpointName = useEndpointName();
  const today = useClockValue(formatIsoDate);
  const [isDirectOnly, setIsDirectOnly] = useState(false);
  const [lastPair] = useState(useLastPair.getState);
  const { origin, destination, date: requestedDate } = { ...lastPair, ...route.params };
  const date = requestedDate && getMidnightMs(requestedDate) ? requestedDate : today;
  useEffect(() => {
    if (origin && destination) useLastPair.setState({ origin, destination });
  }, [origin, destination]);

  const chooseStation = (field: EndpointField): void =>
    navigation.navigate('PairStation', { field });
  const missingField = origin ? 'destination' : 'origin';
  return (
    <Screen
      header={<ScreenHeader title={t('stationPairs.title')} />}
      toolbar={
        <>
          <EndpointCard
            names={{
              origin: origin && getEndpointName(origin),
              destination: destination && getEndpointName(destination),
            }}
            onChoose={chooseStation}
            onSwap={() => navigation.setParams({ origin: destination, destination: origin })}
          />
          <ChipRow>
            <DateChip
              date={date}
              onChange={(nextDate) => navigation.setParams({ date: nextDate })}
            />
            <FilterChip
              label={t('stationPairs.directOnly')}
              isSelected={isDirectOnly}
              onPress={() => setIsDirectOnly(!isDirectOnly)}
            />
          </ChipRow>
        </>
      }
    >
      {origin && destination && origin !== destination ? (
        <PairList
          key={[origin, destination, date].join()}
          origin={origin}
          destination={destination}
          date={date}
          isDirectOnly={isDirectOnly}
          onSelectRide={(ride) => openRide(navigation, ride, ride.fromStop.stopId)}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={TrainFront}
            title={t('stationPairs.start.title')}
            body={t('stationPairs.start.body')}
            action={{
              label: t(origin ? 'planner.chooseDestination' : 'planner.chooseOrigin'),
              onPress: () => chooseStation(missingField),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
