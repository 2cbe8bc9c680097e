import { useNavigation } from 'expo-router';

import { navigateBack } from '@/components/navigateBack';

/** Returns a function that closes the calling screen. A second tap or a late position cannot close another screen. */
export function useReturnAfterSelection(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
