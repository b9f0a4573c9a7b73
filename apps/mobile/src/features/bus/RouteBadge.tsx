import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LineBadge } from '../../components/LineBadge';

// In Latin characters.
const MAX_LARGE_LABEL_WIDTH = 9;
const MAX_INLINE_LABEL_WIDTH = 12;

/** A Chinese character is as wide as two Latin ones. */
function measureLabelWidth(label: string): number {
  return label.replace(/[\u4e00-\u9fff]/g, '..').length;
}

/** Whether the route is named rather than numbered, so that it needs a line of its own. */
export function isLongRouteLabel(label: string): boolean {
  return measureLabelWidth(label) > MAX_INLINE_LABEL_WIDTH;
}

export interface RouteBadgeProps {
  label: string;
  colorHex?: string;
}

export function RouteBadge(props: RouteBadgeProps): ReactElement {
  const isLarge = measureLabelWidth(props.label) <= MAX_LARGE_LABEL_WIDTH;
  return (
    <LineBadge
      {...props}
      isLarge={isLarge}
      style={[styles.badge, isLongRouteLabel(props.label) && styles.long]}
    />
  );
}

const styles = StyleSheet.create({ badge: { minHeight: 32 }, long: { flexShrink: 1 } });
