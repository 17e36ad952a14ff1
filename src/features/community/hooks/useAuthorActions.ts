import { useNavigation } from '@react-navigation/native';
import type { PublishedRecipe } from '@sorrel/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { formatFailure, type MenuAction, useConfirm, useToast } from '@/components';
import { useRecords } from '@/store';

import { useUnpublishRecipeMutation } from '../communityApi';

/** Returns what the author can do with a published recipe, and nothing for anyone else. */
export function useAuthorActions(
  published: Pick<PublishedRecipe, 'sourceRecipeId' | 'moderationStatus'> | undefined,
  onUnpublished?: () => void,
): MenuAction[] {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [unpublishRecipe] = useUnpublishRecipeMutation();
  const { records } = useRecords('ownRecipe');
  const sourceRecipeId = published?.sourceRecipeId;
  if (sourceRecipeId === undefined) return [];

  const updateAction: MenuAction = {
    label: t('own.update'),
    icon: Pencil,
    onPress: () => navigation.navigate('ShareRecipe', { recipeId: sourceRecipeId }),
  };
  const unpublishAction: MenuAction = {
    label: t('own.unpublish'),
    icon: EyeOff,
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirm({
        title: t('own.unpublishTitle'),
        message: t('own.unpublishMessage'),
        confirmLabel: t('own.unpublish'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const { error } = await unpublishRecipe({ sourceRecipeId });
      showToast({ message: error ? formatFailure(error) : t('own.unpublished') });
      if (!error) onUnpublished?.();
    },
  };
  const canUpdate =
    published?.moderationStatus !== 'removed' && records.some(({ id }) => id === sourceRecipeId);
  return canUpdate ? [updateAction, unpublishAction] : [unpublishAction];
}
