import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme } from '../theme/theme';

/** Fills the rest of a row. It is SVG because iOS cannot dash a single border. */
export function DashedLeader(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.leader}>
      <Svg width="100%" height={2} style={StyleSheet.absoluteFill}>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.outlineVariant} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ leader: { flexGrow: 1, flexBasis: 0, height: 2 } });
