import type { OwnRecipe } from '@sorrel/domain';

import { getRecipePhotoDirectory } from '@/services/fileStorage/photoDirectories';
import { useFileUri } from '@/services/fileStorage/useFileUri';
import { useAccountId } from '@/store';

export function getRecipePhotoPath(accountId: string, photoFileName: string): string {
  return `${getRecipePhotoDirectory(accountId)}/${photoFileName}`;
}

/** Returns `undefined` without a photo, and on a phone other than the one that has the file. */
export function useRecipePhotoUri(
  recipe: Pick<OwnRecipe, 'photoFileName'> | undefined,
): string | undefined {
  const accountId = useAccountId();
  return useFileUri(recipe?.photoFileName && getRecipePhotoPath(accountId, recipe.photoFileName));
}
