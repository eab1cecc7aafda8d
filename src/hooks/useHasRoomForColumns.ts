import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 250;

/** Returns false when the user's text size is too large for text in half of the window's width. */
export function useHasRoomForColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH;
}
