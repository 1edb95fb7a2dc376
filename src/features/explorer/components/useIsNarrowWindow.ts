import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** On a narrow phone or with large text, decorative icons would leave no room for their labels. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
