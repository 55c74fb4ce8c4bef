import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/constants/typography';

/** True at system text sizes where content that shares a row must stack instead. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.largeText;
}
