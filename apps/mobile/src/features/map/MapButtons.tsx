import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

/** A column of icon buttons that floats over a map. */
export function MapButtons({ children }: { children: ReactNode }): ReactElement {
  const { surface, outlineVariant } = useAppTheme().colors;
  return (
    <View style={[styles.group, { backgroundColor: surface, borderColor: outlineVariant }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: RADIUS.card, borderWidth: 1 } });
