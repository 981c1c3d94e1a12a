import { useWindowDimensions } from 'react-native';

/** The height at which the illustration, both plans and the full footer fit without scrolling. */
const FULL_LAYOUT_MIN_HEIGHT = 780;

export function useIsCompactPaywall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < FULL_LAYOUT_MIN_HEIGHT;
}
