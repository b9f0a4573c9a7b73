import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountdownText } from '../../components/CountdownText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { getName } from '../../i18n/names';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDuration } from '../../time/format';
import { formatClockTime } from '../../time/time';
import { getModeIcon } from '../history/modeIcons';
import type { LegForecast } from './forecast';
import { getFirstStop, type TripRide } from './trip';
import { formatBoardingStop, formatInstruction, getBoarding, getRoundedMinutes } from './tripText';

const RISK_TONES = { safe: 'success', tight: 'warning', missed: 'error' } as const;

function RideRow({ forecast, ride }: { forecast: LegForecast; ride: TripRide }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { leg, status, risk } = forecast;
  const departAtMs = getFirstStop(leg).departAtMs + (status.delayMs ?? 0);
  return (
    <Row accessible gap="md" style={[styles.row, isStacked && styles.stacked]}>
      <View style={[styles.text, !isStacked && styles.fill]}>
        <Row wraps>
          <LineBadge label={getName(t, ride.badge)} colorHex={ride.colorHex} />
          <AppText variant="title">
            {t('common.toward', { name: getName(t, ride.headsign) })}
          </AppText>
        </Row>
        <AppText variant="secondary">{formatBoardingStop(t, getBoarding(forecast))}</AppText>
      </View>
      <View style={[styles.text, !isStacked && styles.trailing]}>
        {risk === 'missed' ? (
          <AppText variant="time" color="onSurfaceVariant">
            {formatClockTime(departAtMs)}
          </AppText>
        ) : (
          <CountdownText time={departAtMs} isLive={status.delayMs !== null} />
        )}
        {risk && (
          <StatusPill
            label={status.isCancelled ? t('status.cancelled') : t(`tracking.risks.${risk}`)}
            tone={RISK_TONES[risk]}
          />
        )}
      </View>
    </Row>
  );
}

function StreetRow({ forecast }: { forecast: LegForecast }): ReactElement {
  const { t } = useTranslation();
  const { leg, departAtMs, arriveAtMs } = forecast;
  return (
    <Row accessible style={styles.row}>
      <Icon icon={getModeIcon(leg.mode)} size={16} color="onSurfaceVariant" />
      <AppText variant="secondary" style={styles.fill}>
        {formatInstruction(t, forecast, departAtMs)}
      </AppText>
      <AppText variant="secondary">
        {formatDuration(t, getRoundedMinutes(arriveAtMs - departAtMs))}
      </AppText>
    </Row>
  );
}

export function UpcomingLegs({ forecasts }: { forecasts: LegForecast[] }): ReactElement | null {
  const { t } = useTranslation();
  if (forecasts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('tracking.then')} />
      <Card isDivided>
        {forecasts.map((forecast) =>
          forecast.leg.ride ? (
            <RideRow key={forecast.legIndex} forecast={forecast} ride={forecast.leg.ride} />
          ) : (
            <StreetRow key={forecast.legIndex} forecast={forecast} />
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { maxWidth: '100%', alignItems: 'flex-start', gap: SPACING.xs },
  fill: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
});
