import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './theme';

const MIN_THREE_COLUMN_WIDTH = 350;

/** Whether a row of three columns must stack, for large text or a narrow window. */
export function useStacksColumns(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_THREE_COLUMN_WIDTH;
}
