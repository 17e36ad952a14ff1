import { useNavigation } from '@react-navigation/native';
import { isSameJson, type Recipe, recipeSchema } from '@sorrel/domain';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconButton,
  type MenuAction,
  MenuSheet,
  Screen,
  useConfirm,
  useToast,
} from '@/components';
import { RecipeActions, RecipeBody, RecipeHero, SaveRecipeButton } from '@/components/recipes';
import { type MemberRecord, useRecords } from '@/store';
import { useRecipePhotoUri } from '@/store/plans';

import { useOwnRecipeActions } from '../hooks/useOwnRecipeActions';

export type RecipeParams = {
  /** A snapshot, which still opens after its source has been deleted. */
  recipe: Recipe;
  /** Present when opened from a plan: the servings to cook, which scale the ingredients. */
  servings?: number;
};

interface RecipeScreenProps extends RecipeParams {
  /** Publishes one of the member's own recipes. */
  onShare: (recipeId: string) => void;
}

export function RecipeScreen({
  recipe: snapshot,
  servings,
  onShare,
}: RecipeScreenProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { deleteRecipe } = useOwnRecipeActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const ownRecord = useRecords('ownRecipe').records.find(({ id }) => id === snapshot.id);
  const photoUri = useRecipePhotoUri(ownRecord?.data);
  const recipe = ownRecord?.data ?? snapshot;
  const isPlanOutdated =
    servings !== undefined && !isSameJson(recipeSchema.parse(recipe), recipeSchema.parse(snapshot));

  async function confirmDeletion(record: MemberRecord<'ownRecipe'>): Promise<void> {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { title: recipe.title }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecipe(record);
    showToast({ message: t('detail.deleted') });
    navigation.goBack();
  }

  const copyAction: MenuAction = {
    icon: Copy,
    label: t('detail.copy'),
    onPress: () => navigation.navigate('RecipeEditor', { template: recipe }),
  };
  const menuActions: MenuAction[] = ownRecord
    ? [
        { icon: Users, label: t('detail.share'), onPress: () => onShare(recipe.id) },
        copyAction,
        {
          icon: Trash,
          label: t('detail.delete'),
          isDestructive: true,
          onPress: () => confirmDeletion(ownRecord),
        },
      ]
    : [copyAction];

  return (
    <Screen
      headerActions={
        <>
          {ownRecord ? (
            <IconButton
              icon={Pencil}
              label={t('detail.edit')}
              onPress={() => navigation.navigate('RecipeEditor', { recipe: ownRecord.data })}
            />
          ) : (
            <SaveRecipeButton recipe={recipe} />
          )}
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      footer={<RecipeActions recipe={recipe} />}
    >
      <RecipeHero recipe={recipe} photoUri={photoUri} />
      {isPlanOutdated && <Banner message={t('detail.planOutdated')} />}
      <RecipeBody recipe={recipe} initialServings={servings} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={recipe.title}
        actions={menuActions}
      />
    </Screen>
  );
}
