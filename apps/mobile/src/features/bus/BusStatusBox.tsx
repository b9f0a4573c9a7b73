import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING, type ColorRole } from '../../theme/tokens';
import { isLiveArrival } from './busStatus';
import type { BusStatusText } from './useBusStatus';

const SOON_MIN = 3;

function getColorRoles({ kind, minutes }: BusStatusText): [text: ColorRole, fill: ColorRole] {
  if (kind === 'arriving') return ['onTertiary', 'tertiary'];
  if (kind === 'noStop') return ['warning', 'warningContainer'];
  if (kind !== 'minutes') return ['onSurfaceVariant', 'surface'];
  return minutes < SOON_MIN ? ['tertiary', 'tertiaryContainer'] : ['onSurface', 'surfaceVariant'];
}

/** A status in the column beside a route's stops: filled when live, outlined when not. */
export function BusStatusBox({ status }: { status: BusStatusText }): ReactElement {
  const { colors } = useAppTheme();
  const [color, fill] = getColorRoles(status);
  const borderColor = fill === 'surface' ? colors.outlineVariant : colors[fill];
  const isTime = isLiveArrival(status) || status.kind === 'scheduled';
  return (
    <View style={[styles.box, { backgroundColor: colors[fill], borderColor }]}>
      <AppText variant={isTime ? 'title' : 'captionBold'} color={color} style={styles.text}>
        {status.label}
      </AppText>
      {status.detail && (
        <AppText variant="caption" color={color} style={styles.text}>
          {status.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'stretch',
    minHeight: 36,
    marginVertical: SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  text: { textAlign: 'center' },
});
