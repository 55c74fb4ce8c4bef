import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the screen once `isDone`. An effect, so that it follows the render that releases a
 * `DiscardGuard`. It waits for focus, because `goBack` closes whichever screen is on top.
 */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) navigation.goBack();
  }, [isDone, isFocused, navigation]);
}
