import type { Recipe } from '@sorrel/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';

import { type MenuAction, useToast } from '@/components';
import { useRecordActions, useRecords } from '@/store';

/** Returns the action that saves a copy of `recipe` to the member's recipes, or removes that copy. */
export function useSaveAction(recipe: Recipe | undefined): MenuAction & { isSaved: boolean } {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const actions = useRecordActions();
  const savedRecord = useRecords('savedRecipe').records.find(({ id }) => id === recipe?.id);
  return {
    isSaved: savedRecord !== undefined,
    label: t(savedRecord ? 'recipe.unsave' : 'recipe.save'),
    icon: savedRecord ? BookmarkCheck : Bookmark,
    async onPress() {
      if (savedRecord) {
        showToast({
          message: t('recipe.unsaved'),
          onUndo: await actions.deleteRecord(savedRecord),
        });
      } else if (recipe) {
        await actions.saveRecord('savedRecipe', { recipe }, recipe.id);
        showToast({ message: t('recipe.saved') });
      }
    },
  };
}
