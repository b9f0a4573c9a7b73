import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface Props extends ViewProps {
  /** Draws a hairline between children. */
  isDivided?: boolean;
  /** In a virtualized list each row is a slice of one card; only the outer slices are rounded. */
  isFirst?: boolean;
  isLast?: boolean;
}

export function Card({
  isDivided,
  isFirst = true,
  isLast = true,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFirst && styles.top,
        isLast && styles.bottom,
        style,
      ]}
    >
      {isDivided
        ? Children.map(Children.toArray(children), (child, index) => (
            <Fragment>
              {(index > 0 || !isFirst) && <Divider bold />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
