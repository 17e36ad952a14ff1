import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** A tab or a covered screen stays mounted, so its queries would otherwise never refresh. */
export function useRefetchOnScreenFocus(refetch: () => unknown, minIntervalMs = 0): void {
  const navigation = useNavigation();
  const { clock } = useServices();
  useEffect(() => {
    let fetchedAt = clock.now();
    return navigation.addListener('focus', () => {
      // The absolute value covers a device clock that was set back.
      if (Math.abs(clock.now() - fetchedAt) < minIntervalMs) return;
      fetchedAt = clock.now();
      void refetch();
    });
  }, [clock, minIntervalMs, navigation, refetch]);
}
