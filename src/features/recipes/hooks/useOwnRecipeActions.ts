import type { OwnRecipe } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import { useServices } from '@/services/ServicesContext';
import { type MemberRecord, useAccountId, useRecordActions, useRecords } from '@/store';
import { getRecipePhotoPath } from '@/store/plans';

interface OwnRecipeActions {
  /** `newPhotoUri` is copied into the app's storage and replaces the recipe's photo. */
  saveRecipe: (recipe: OwnRecipe, newPhotoUri: string | undefined) => Promise<void>;
  deleteRecipe: (record: MemberRecord<'ownRecipe'>) => Promise<void>;
}

/** Writes a member's recipes and keeps their photo files in step. */
export function useOwnRecipeActions(): OwnRecipeActions {
  const { fileStorage, crashReporter } = useServices();
  const accountId = useAccountId();
  const actions = useRecordActions();
  const { records } = useRecords('ownRecipe');

  function removePhoto(photoFileName: string | undefined): void {
    if (photoFileName === undefined) return;
    fileStorage
      .remove(getRecipePhotoPath(accountId, photoFileName))
      .catch((error: unknown) => crashReporter.recordError(error));
  }

  async function importPhoto(photoUri: string): Promise<string> {
    const photoFileName = `${createUuid()}.jpg`;
    await fileStorage.importFile(getRecipePhotoPath(accountId, photoFileName), photoUri);
    return photoFileName;
  }

  return {
    async saveRecipe(recipe, newPhotoUri) {
      const previousFileName = records.find(({ id }) => id === recipe.id)?.data.photoFileName;
      const photoFileName =
        newPhotoUri === undefined ? recipe.photoFileName : await importPhoto(newPhotoUri);
      await actions.saveRecord('ownRecipe', { ...recipe, photoFileName }, recipe.id);
      if (previousFileName !== photoFileName) removePhoto(previousFileName);
    },
    async deleteRecipe(record) {
      await actions.deleteRecord(record);
      removePhoto(record.data.photoFileName);
    },
  };
}
