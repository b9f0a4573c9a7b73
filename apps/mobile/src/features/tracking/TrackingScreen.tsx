import type { TFunction } from 'i18next';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../api/useIsConnected';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { useServices } from '../../services/services';
import { useIsLargeText } from '../../theme/theme';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { ConfirmSheet } from '../history/ConfirmSheet';
import { useAlertDelivery } from './alertDelivery';
import { forecastLegs, type LegForecast } from './forecast';
import { LegCard } from './LegCard';
import { NotificationNotice } from './NotificationNotice';
import { hasLostSignal, type Progress } from './progress';
import { RideStops } from './RideStops';
import { useTripState, type TripState } from './store';
import { getItemAt } from './trip';
import { endTrip } from './tripActions';
import { formatMissedRide, formatTripTitle, getReplanRequest } from './tripText';
import { UpcomingLegs } from './UpcomingLegs';
import { speakIfEnabled, useVoice } from './voice';

/** Nothing is claimed without a live delay or a fix on board. */
function formatDelay(t: TFunction, current: LegForecast, progress: Progress): string | undefined {
  const { leg, offsetMs, status } = current;
  if (!leg.ride?.hasTimetable || (!progress.hasBoarded && status.delayMs === null))
    return undefined;
  const minutes = getMinutesBetween(0, offsetMs);
  return minutes > 0 ? t('status.delayed', { minutes }) : t('status.onTime');
}

function NextAlert(): ReactElement | null {
  const { t } = useTranslation();
  const alert = useAlertDelivery(({ trip }) => trip.scheduled[0]);
  if (!alert) return null;
  const text = t('tracking.nextAlert', {
    time: formatClockTime(alert.dueAtMs),
    title: alert.title,
  });
  return <Banner icon={BellRing} tone="primary" text={text} />;
}

function TripActions({ onEnd }: { onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { isEnabled } = useVoice();
  const showsIcons = !useIsLargeText();
  const voiceIcon = isEnabled ? Volume2 : VolumeX;
  const toggleVoice = (): void => {
    useVoice.setState({ isEnabled: !isEnabled });
    speakIfEnabled(speech, t, t('tracking.voice.enabled'));
  };
  return (
    <BottomBar>
      <ActionButton
        variant="secondary"
        icon={showsIcons ? voiceIcon : undefined}
        label={t(isEnabled ? 'tracking.voice.on' : 'tracking.voice.off')}
        onPress={toggleVoice}
        style={{ flex: 1 }}
      />
      <ActionButton
        variant="destructive"
        icon={showsIcons ? Square : undefined}
        label={t('tracking.end.label')}
        onPress={onEnd}
        style={{ flex: 1 }}
      />
    </BottomBar>
  );
}

function ActiveTrip({ trip, progress }: TripState): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const isConnected = useIsConnected();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  // Never before the last fix, so that a stop that it has reached is not shown as still ahead.
  const nowMs = Math.max(
    useClockValue((atMs) => atMs - (atMs % 2000)),
    progress.lastGoodFixAtMs,
  );
  const forecasts = forecastLegs(trip, progress);
  const current = getItemAt(forecasts, 0);
  const missed = forecasts.find(({ risk }) => risk === 'missed');
  const subtitle = joinDetails(t, [
    t('tracking.arrivesAt', { time: formatClockTime(getItemAt(forecasts, -1).arriveAtMs) }),
    formatDelay(t, current, progress),
  ]);
  const replan = (): void => {
    const params = getReplanRequest(trip, forecasts, nowMs);
    navigation.navigate('PlanTab', { screen: 'Plan', params, pop: true });
  };
  return (
    <Screen header={<ScreenHeader title={formatTripTitle(t, trip)} subtitle={subtitle} />}>
      <ScrollContent>
        <LegCard
          trip={trip}
          current={current}
          isEstimated={hasLostSignal(progress, nowMs)}
          nowMs={nowMs}
        />
        {missed && (
          <Banner
            icon={TriangleAlert}
            tone="error"
            text={formatMissedRide(t, missed)}
            action={{ label: t('tracking.replan'), onPress: replan }}
          />
        )}
        <NextAlert />
        <NotificationNotice />
        {!isConnected && <Banner icon={WifiOff} tone="neutral" text={t('tracking.offline')} />}
        {current.leg.ride && (
          <RideStops
            current={current}
            progress={progress}
            colorHex={current.leg.ride.colorHex}
            nowMs={nowMs}
          />
        )}
        <UpcomingLegs forecasts={forecasts.slice(1)} />
        <Footnote text={t('common.disclaimer')} />
      </ScrollContent>
      <TripActions onEnd={() => setIsConfirmingEnd(true)} />
      {isConfirmingEnd && (
        <ConfirmSheet
          title={t('tracking.end.title')}
          body={t('tracking.end.body')}
          confirmLabel={t('tracking.end.confirm')}
          onConfirm={() => endTrip(services)}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}

export function TrackingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useTripState();
  // The trip that this screen last showed, whose record it offers once the trip is over.
  const [recordId, setRecordId] = useState<string>();
  if (state && state.trip.id !== recordId) setRecordId(state.trip.id);
  if (state) return <ActiveTrip {...state} />;

  return (
    <Screen header={<ScreenHeader title={t('tracking.title')} />}>
      <ScrollContent>
        {recordId ? (
          <EmptyState
            icon={CircleCheck}
            title={t('tracking.finished.title')}
            body={t('tracking.finished.body')}
            action={{
              label: t('tracking.finished.action'),
              onPress: () => navigation.replace('HistoryRecord', { recordId }),
            }}
          />
        ) : (
          <EmptyState
            icon={Navigation}
            title={t('tracking.idle.title')}
            body={t('tracking.idle.body')}
            action={{
              label: t('tracking.idle.action'),
              onPress: () => navigation.navigate('PlanTab', { screen: 'Plan', pop: true }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
