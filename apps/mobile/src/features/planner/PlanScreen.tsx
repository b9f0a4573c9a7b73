import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../api/useIsConnected';
import { EmptyState } from '../../components/EmptyState';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/SkeletonList';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { formatDatedTime } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';
import { LocationPrompt } from '../location/LocationPrompt';
import { useRiderLocation } from '../location/useRiderLocation';
import { SaveShortcutButton } from '../shortcuts/SaveShortcutButton';
import { CURRENT_LOCATION_ID, formatPointId } from './endpoint';
import { EndpointCard, type EndpointField } from './EndpointCard';
import { ModesChip } from './ModesChip';
import { PlanOptions } from './PlanOptions';
import { PlanTimeSheet } from './PlanTimeSheet';
import { useRequestOptions, type PlanTime } from './queries';
import { SavedEndpointRows } from './SavedEndpointRows';
import { StreetModesChip } from './StreetModesChip';
import { useEndpointName } from './useEndpointName';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const nowMs = useCurrentMinute();
  const location = useRiderLocation();
  const options = useRequestOptions();
  const getEndpointName = useEndpointName();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const { destination, departAt, arriveBy, lastTrip } = route.params ?? {};
  const startsHere = location.permission === 'granted' && destination !== CURRENT_LOCATION_ID;
  const origin = route.params?.origin ?? (startsHere ? CURRENT_LOCATION_ID : undefined);
  const time = { departAt, arriveBy, lastTrip };
  const names = {
    origin: origin && getEndpointName(origin),
    destination: destination && getEndpointName(destination),
  };

  const chooseEndpoint = (field: EndpointField): void =>
    navigation.navigate('PlanEndpoint', { field });
  const changeTime = (nextTime: PlanTime): void => {
    setIsChoosingTime(false);
    navigation.setParams({
      departAt: undefined,
      arriveBy: undefined,
      lastTrip: undefined,
      ...nextTime,
    });
  };

  function formatTimeLabel(): string {
    if (lastTrip) return t('planner.lastTrip');
    if (arriveBy) return t('planner.arriveByTime', { time: formatDatedTime(t, arriveBy, nowMs) });
    return departAt
      ? t('planner.departAtTime', { time: formatDatedTime(t, departAt, nowMs) })
      : t('planner.leaveNow');
  }

  function renderMissingPosition(): ReactElement {
    if (location.hasFailed) {
      const chooseOrigin = {
        label: t('planner.chooseOrigin'),
        onPress: () => chooseEndpoint('origin'),
      };
      return (
        <EmptyState
          icon={LocateOff}
          title={t('planner.noFix.title')}
          body={t('planner.noFix.body')}
          action={chooseOrigin}
        />
      );
    }
    return location.permission === 'granted' ? (
      <SkeletonList />
    ) : (
      <LocationPrompt location={location} />
    );
  }

  function renderContent(): ReactElement {
    if (!isConnected)
      return (
        <EmptyState
          icon={WifiOff}
          title={t('planner.offline.title')}
          body={t('planner.offline.body')}
        />
      );
    const chooseDestination = {
      label: t('planner.chooseDestination'),
      onPress: () => chooseEndpoint('destination'),
    };
    if (!origin || !destination) {
      const chooseOrigin = {
        label: t('planner.chooseOrigin'),
        onPress: () => chooseEndpoint('origin'),
      };
      return (
        <>
          <EmptyState
            icon={Route}
            title={t('planner.start.title')}
            body={t('planner.start.body')}
            action={destination ? chooseOrigin : chooseDestination}
          />
          {!destination && (
            <SavedEndpointRows onSelect={({ id }) => navigation.setParams({ destination: id })} />
          )}
        </>
      );
    }
    if (origin === destination) {
      return (
        <EmptyState
          icon={MapPin}
          title={t('planner.sameEndpoints.title')}
          body={t('planner.sameEndpoints.body')}
          action={chooseDestination}
        />
      );
    }
    const [originId, destinationId] = [origin, destination].map((id) =>
      id === CURRENT_LOCATION_ID ? location.position && formatPointId(location.position) : id,
    );
    if (!originId || !destinationId) return renderMissingPosition();
    return (
      <PlanOptions
        // A new question starts from a skeleton; the rider moving does not.
        key={JSON.stringify([origin, destination, time, options])}
        request={{ origin: originId, destination: destinationId, ...time, ...options }}
        onSelect={(detailRequest) => navigation.navigate('PlanDetail', detailRequest)}
        onChangeTime={changeTime}
        onChooseTime={() => setIsChoosingTime(true)}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader isRoot title={t('common.tabs.PlanTab')}>
          {origin && destination && (
            <SaveShortcutButton
              defaultName={`${names.origin} → ${names.destination}`}
              path={`plan?origin=${encodeURIComponent(origin)}&destination=${encodeURIComponent(destination)}`}
            />
          )}
        </ScreenHeader>
      }
    >
      <ScrollContent key={JSON.stringify(time)}>
        <EndpointCard
          names={names}
          onChoose={chooseEndpoint}
          onSwap={() => navigation.setParams({ origin: destination, destination: origin })}
        />
        <ChipRow>
          <FilterChip
            label={formatTimeLabel()}
            isSelected
            opensMenu
            onPress={() => setIsChoosingTime(true)}
          />
          <ModesChip />
          <StreetModesChip />
        </ChipRow>
        {renderContent()}
      </ScrollContent>
      {isChoosingTime && (
        <PlanTimeSheet time={time} onChange={changeTime} onClose={() => setIsChoosingTime(false)} />
      )}
    </Screen>
  );
}
