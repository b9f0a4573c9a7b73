import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '../../api/useIsConnected';
import { AppText } from '../../components/AppText';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { SPACING } from '../../theme/tokens';
import { useSegmentQuery } from './queries';
import { CONGESTION_TONES, formatMarker, getCongestion } from './traffic';

export function DetectorSpeeds({ segmentId }: { segmentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSegmentQuery(segmentId);
  const isConnected = useIsConnected();
  if (!query.data) {
    const hasFailed = !isConnected || query.error;
    return (
      <AppText variant="secondary" role={hasFailed ? undefined : 'progressbar'}>
        {t(hasFailed ? 'freeway.detectors.failed' : 'common.loading')}
      </AppText>
    );
  }
  const { detectors, liveStatus } = query.data;
  return (
    <View style={styles.content}>
      <AppText variant="caption">
        {t(detectors.length > 0 ? 'freeway.detectors.title' : 'freeway.detectors.none')}
      </AppText>
      <Row gap="xs" wraps>
        {detectors.map((detector) => (
          <StatusPill
            key={detector.id}
            tone={CONGESTION_TONES[getCongestion(detector)]}
            label={t('freeway.detectors.reading', {
              marker: formatMarker(detector.km),
              speed: detector.speedKmh ?? t('freeway.congestion.unknown'),
            })}
          />
        ))}
      </Row>
      {liveStatus === 'unavailable' && <DataStatusBanner query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xs, paddingBottom: SPACING.sm } });
