import type { Recipe } from '@sorrel/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type MenuAction, useToast } from '@/components';
import { useRecordActions, useRecords } from '@/store';

/** Returns the action that saves a snapshot of `recipe` as a favourite, or removes that snapshot. */
export function useSaveRecipeAction(recipe: Recipe | undefined): MenuAction & { isSaved: boolean } {
  const { t } = useTranslation('recipes');
  const showToast = useToast();
  const actions = useRecordActions();
  const savedRecord = useRecords('savedRecipe').records.find(({ id }) => id === recipe?.id);
  return {
    isSaved: savedRecord !== undefined,
    label: t(savedRecord ? 'detail.unsave' : 'detail.save'),
    icon: savedRecord ? BookmarkCheck : Bookmark,
    async onPress() {
      if (savedRecord) {
        showToast({
          message: t('detail.unsaved'),
          onUndo: await actions.deleteRecord(savedRecord),
        });
      } else if (recipe) {
        await actions.saveRecord('savedRecipe', { recipe }, recipe.id);
        showToast({ message: t('detail.saved') });
      }
    },
  };
}

export function SaveRecipeButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { isSaved, icon, label, onPress } = useSaveRecipeAction(recipe);
  return (
    <IconButton
      variant={isSaved ? 'filled' : 'neutral'}
      icon={icon}
      label={label}
      onPress={onPress}
    />
  );
}
