import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height at which the illustration, both plans and the full footer fit without scrolling. */
const FULL_LAYOUT_MIN_HEIGHT = 720;

export function useIsCompactPaywall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / Math.max(1, fontScale) < FULL_LAYOUT_MIN_HEIGHT;
}
