import { useWindowDimensions } from 'react-native';

const MIN_FOUR_COLUMN_WIDTH = 360;

/** Returns whether the screen is too narrow, or the text too large, for four labels in a row. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FOUR_COLUMN_WIDTH;
}
