import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 330;

/** True on a narrow phone, and on a regular one with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
