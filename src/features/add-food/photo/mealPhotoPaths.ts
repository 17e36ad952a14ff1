import { useMemo } from 'react';

import { getMealPhotoDirectory } from '@/services/fileStorage/photoDirectories';
import { useAccountId } from '@/store';

interface MealPhotoPaths {
  getPhotoPath: (fileName: string) => string;
}

/** Returns paths for `FileStorage`. Records hold only the file name. */
export function useMealPhotoPaths(): MealPhotoPaths {
  const accountId = useAccountId();
  return useMemo(
    () => ({ getPhotoPath: (fileName) => `${getMealPhotoDirectory(accountId)}/${fileName}` }),
    [accountId],
  );
}
