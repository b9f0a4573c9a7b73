import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface Props {
  header?: ReactNode;
  /** Tabs, filters and banners that stay in view above the content. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, toolbar, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
});
