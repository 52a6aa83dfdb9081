import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True at text sizes where content laid out side by side should be stacked instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
