export function getMealPhotoDirectory(accountId: string): string {
  return `photos/${accountId}`;
}

export function getRecipePhotoDirectory(accountId: string): string {
  return `recipePhotos/${accountId}`;
}
