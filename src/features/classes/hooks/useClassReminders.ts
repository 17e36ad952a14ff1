import { useEffect, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useListGoingClassesQuery } from '../classesApi';
import { replaceClassReminders } from '../classReminders';

/** Keeps one local reminder for each class in which the member has saved a spot. */
export function useClassReminders(): void {
  const services = useServices();
  const { data: classes, fulfilledTimeStamp } = useListGoingClassesQuery();
  // Replacements run in sequence, so that an older one cannot schedule after a newer one cancels.
  const pendingReplacement = useRef(Promise.resolve());

  useEffect(() => {
    if (!classes) return;
    let isObsolete = false;
    pendingReplacement.current = pendingReplacement.current
      .then(() => replaceClassReminders(services, classes, () => isObsolete))
      .catch((error: unknown) => services.crashReporter.recordError(error));
    return () => {
      isObsolete = true;
    };
    // `fulfilledTimeStamp` repeats it on each return to the app, when the permission may have changed.
  }, [services, classes, fulfilledTimeStamp]);
}
