import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Content extends this far under the header and the bottom bar, behind their rounded corners. */
export const BAR_OVERLAP = 28;

export const PAGE_PADDING = 16;
const HEADER_GAP = 12;

/** Returns the contentContainerStyle for a scroll view or list inside ScreenLayout. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();

  return {
    paddingTop: BAR_OVERLAP + HEADER_GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: Math.max(BAR_OVERLAP, insets.bottom) + PAGE_PADDING,
  };
}
