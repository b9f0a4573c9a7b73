import { useLinkTo } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Navigation from 'lucide-react-native/icons/navigation';
import Pin from 'lucide-react-native/icons/pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CountdownText } from '../../components/CountdownText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LineBadge } from '../../components/LineBadge';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import { useClockValue, useCurrentMinute } from '../../time/useClockValue';
import {
  findNextDeparture,
  getPinPath,
  removePin,
  usePin,
  type Pin as PinState,
} from '../liveMode/pin';
import { forecastLegs } from './forecast';
import { useTripState, type TripState } from './store';
import { getItemAt } from './trip';
import { formatInstruction, formatMissedRide, formatTripTitle } from './tripText';

interface BarProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing: ReactNode;
  action?: ReactNode;
  onPress: () => void;
}

function Bar({ leading, title, subtitle, trailing, action, onPress }: BarProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const barColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.outlineVariant,
  };
  return (
    <View style={[styles.bar, barColors]}>
      <Touchable onPress={onPress} style={styles.content}>
        {!isLargeText && leading}
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        {trailing}
      </Touchable>
      {action}
    </View>
  );
}

function TripBar({ trip, progress }: TripState): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const forecasts = forecastLegs(trip, progress);
  const current = getItemAt(forecasts, 0);
  const instruction = useClockValue((nowMs) => formatInstruction(t, current, nowMs));
  const missed = forecasts.find(({ risk }) => risk === 'missed');
  const { ride } = current.leg;
  const time = formatClockTime(getItemAt(forecasts, -1).arriveAtMs);
  return (
    <Bar
      leading={
        ride ? (
          <LineBadge label={getName(t, ride.badge)} colorHex={ride.colorHex} style={styles.badge} />
        ) : (
          <Icon icon={Navigation} color="primary" />
        )
      }
      title={missed ? formatMissedRide(t, missed) : instruction}
      subtitle={joinDetails(t, [formatTripTitle(t, trip), t('tracking.arrivesAt', { time })])}
      trailing={<Icon icon={ChevronUp} color="primary" />}
      onPress={() => navigation.navigate('Tracking')}
    />
  );
}

function PinBar({ pin }: { pin: PinState }): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const departure = findNextDeparture(pin, useCurrentMinute());
  const subtitle = departure
    ? `${getName(t, departure.badge)} ${t('common.toward', { name: getName(t, departure.headsign) })}`
    : t('tracking.live.noDeparture');
  return (
    <Bar
      leading={<Icon icon={Pin} color="primary" isFilled />}
      title={getName(t, pin.stop)}
      subtitle={subtitle}
      trailing={
        departure?.isCancelled ? (
          <AppText variant="label" color="error">
            {t('status.cancelled')}
          </AppText>
        ) : (
          departure && <CountdownText time={departure.departAtMs} isLive={departure.isLive} />
        )
      }
      action={<IconButton icon={X} label={t('tracking.live.unpin')} onPress={removePin} />}
      onPress={() => linkTo(`/${getPinPath(pin.target)}`)}
    />
  );
}

/** Leads back to the active trip and to the pinned countdown. */
export function ActiveTripBar(): ReactElement {
  const state = useTripState();
  const { pin } = usePin();
  return (
    <>
      {pin && <PinBar pin={pin} />}
      {state && <TripBar {...state} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  badge: { maxWidth: '35%' },
});
