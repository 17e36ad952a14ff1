import { useMemo } from 'react';

import { useAccountId } from '@/store';

interface MealPhotoPaths {
  directory: string;
  getPhotoPath: (fileName: string) => string;
}

/** Returns paths for `FileStorage`. Records hold only the file name. */
export function useMealPhotoPaths(): MealPhotoPaths {
  const accountId = useAccountId();
  return useMemo(() => {
    const directory = `photos/${accountId}`;
    return { directory, getPhotoPath: (fileName) => `${directory}/${fileName}` };
  }, [accountId]);
}
