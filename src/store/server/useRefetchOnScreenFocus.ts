import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab or a covered screen stays mounted, so its queries would otherwise never refresh. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
}
