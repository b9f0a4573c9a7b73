import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '../../api/useIsConnected';
import { EmptyState } from '../../components/EmptyState';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getName } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';
import { useStation } from '../stations/queries';
import { EndpointCard, type EndpointField } from './EndpointCard';
import { PlanOptions } from './PlanOptions';
import { PlanTimeSheet } from './PlanTimeSheet';
import type { PlanTime } from './queries';

function useEndpointName(stopId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const station = useStation(stopId);
  return station && `${getName(t, station)} (${t(`common.operators.${station.operator}`)})`;
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const nowMs = useCurrentMinute();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const { origin, destination, departAt, arriveBy } = route.params ?? {};
  const names = { origin: useEndpointName(origin), destination: useEndpointName(destination) };

  const chooseEndpoint = (field: EndpointField): void =>
    navigation.navigate('PlanEndpoint', { field });
  const changeTime = (time: PlanTime): void => {
    setIsChoosingTime(false);
    navigation.setParams({ departAt: time.departAt, arriveBy: time.arriveBy });
  };

  function formatTimeLabel(): string {
    if (arriveBy) return t('planner.arriveByTime', { time: formatDatedTime(t, arriveBy, nowMs) });
    return departAt
      ? t('planner.departAtTime', { time: formatDatedTime(t, departAt, nowMs) })
      : t('planner.leaveNow');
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
        <EmptyState
          icon={Route}
          title={t('planner.start.title')}
          body={t('planner.start.body')}
          action={origin ? chooseDestination : chooseOrigin}
        />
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
    return (
      <PlanOptions
        request={{ origin, destination, departAt, arriveBy }}
        onSelect={(request, plan) =>
          navigation.navigate('PlanDetail', { ...request, planId: plan.id })
        }
        onChangeTime={changeTime}
        onChooseTime={() => setIsChoosingTime(true)}
      />
    );
  }

  return (
    <Screen
      header={<View style={styles.topMargin} />}
      toolbar={
        <>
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
          </ChipRow>
        </>
      }
    >
      <ScrollContent>{renderContent()}</ScrollContent>
      {isChoosingTime && (
        <PlanTimeSheet
          time={{ departAt, arriveBy }}
          onChange={changeTime}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ topMargin: { height: SPACING.md } });
