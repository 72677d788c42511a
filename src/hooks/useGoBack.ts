import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that leaves the calling screen. It does nothing once that
 * screen has lost focus, as after a double tap or a late store answer.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
