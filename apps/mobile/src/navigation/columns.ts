import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ScreenName, ScreenParams } from './screens';

const TWO_COLUMN_MIN_WIDTH = 768;

export interface Column {
  isVisible: boolean;
  /** Whether the screen that Back would return to is showing in the list column. */
  isBesideParent: boolean;
  /** The route that this screen opened in the detail column. */
  detailRoute?: { name: string; params?: object };
}

/** A screen's position in the two-column layout; null in the one-column layout. */
export const ColumnContext = createContext<Column | null>(null);

/** Follows the window, not the device, so that rotation and split view change the layout. */
export function useIsTwoColumn(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}

/** The parameters of `screenName` while it is open beside this screen, to mark the selected row. */
export function useDetailParams<Name extends ScreenName>(
  screenName: Name,
): Partial<NonNullable<ScreenParams[Name]>> | undefined {
  const route = use(ColumnContext)?.detailRoute;
  return route?.name === screenName ? (route.params ?? {}) : undefined;
}
