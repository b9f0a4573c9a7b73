import CarFront from 'lucide-react-native/icons/car-front';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../i18n/names';
import { CONGESTION_COLORS } from '../../theme/roadColors';
import { useIsLargeText } from '../../theme/theme';
import { SPACING, TONES, TOUCH_TARGET } from '../../theme/tokens';
import { DetectorSpeeds } from './DetectorSpeeds';
import {
  CONGESTION_TONES,
  formatMarker,
  formatSegmentName,
  getCongestion,
  type Segment,
} from './traffic';

interface Props {
  segment: Segment;
  isExpanded: boolean;
  hasDriver?: boolean;
  onPress: () => void;
  onOpenCamera: () => void;
}

export function SegmentRow({
  segment,
  isExpanded,
  hasDriver,
  onPress,
  onOpenCamera,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { startName: start, endName: end, speedKmh, cctvUrl } = segment;
  const congestion = getCongestion(segment);
  const tone = CONGESTION_TONES[congestion];
  const color = TONES[tone].text;
  const trackColor = CONGESTION_COLORS[congestion];
  const track = { trackAbove: trackColor, trackBelow: trackColor, leadingWidth: 0 };
  const spokenName = t('freeway.segmentName', { start, end });
  return (
    <>
      <Row style={styles.row}>
        <Touchable
          aria-label={joinPhrases(t, [
            spokenName,
            speedKmh !== null && t('freeway.speed', { speed: speedKmh }),
            t(`freeway.congestion.${congestion}`),
            hasDriver && t('freeway.driving.position'),
          ])}
          aria-expanded={isExpanded}
          onPress={onPress}
          onLongPress={cctvUrl ? onOpenCamera : undefined}
          style={styles.fill}
        >
          <StopTimelineRow
            {...track}
            nodeColor={trackColor}
            vehicle={hasDriver ? { icon: CarFront, isAtStop: true } : undefined}
          >
            <View style={isStacked ? styles.stacked : styles.inline}>
              <View style={!isStacked && styles.fill}>
                <AppText variant="title">{formatSegmentName(segment)}</AppText>
                <AppText variant="caption">
                  {formatMarker(segment.startKm)} – {formatMarker(segment.endKm)}
                </AppText>
              </View>
              {speedKmh === null ? (
                <StatusPill tone={tone} label={t(`freeway.congestion.${congestion}`)} />
              ) : (
                <AppText variant="time" color={color}>
                  {speedKmh}
                  <AppText variant="captionBold" color={color}>
                    {' km/h'}
                  </AppText>
                </AppText>
              )}
            </View>
          </StopTimelineRow>
        </Touchable>
        <View style={styles.cameraSlot}>
          {cctvUrl && (
            <IconButton
              icon={Cctv}
              color="onSurfaceVariant"
              label={joinPhrases(t, [t('freeway.camera.title'), spokenName])}
              onPress={onOpenCamera}
            />
          )}
        </View>
      </Row>
      {isExpanded && (
        <View style={styles.row}>
          <StopTimelineRow {...track}>
            <DetectorSpeeds segmentId={segment.id} />
          </StopTimelineRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The timeline's padding is meant for a leading column, which a segment does not have.
  row: { marginLeft: -SPACING.sm, columnGap: 0 },
  fill: { flex: 1 },
  stacked: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
  inline: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cameraSlot: { width: TOUCH_TARGET, marginLeft: -SPACING.sm, marginRight: SPACING.xs },
});
