import { useNavigation } from '@react-navigation/native';
import type { OwnRecipe } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, useToast } from '@/components';
import { useVerifiedEmailCheck } from '@/components/safety';
import { useServices } from '@/services/ServicesContext';
import { useAccountId } from '@/store';
import { getRecipePhotoPath } from '@/store/plans';

import { usePublishRecipeMutation } from '../communityApi';

interface Publishing {
  publishRecipe: (recipe: OwnRecipe, isUpdate: boolean) => Promise<void>;
  blockedWord?: string;
  error: unknown;
}

export function usePublishRecipe(): Publishing {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { fileStorage } = useServices();
  const accountId = useAccountId();
  const showToast = useToast();
  const checkVerifiedEmail = useVerifiedEmailCheck();
  const [sendRecipe, { data, error }] = usePublishRecipeMutation();

  /** A photo file exists only on the phone that added it. Any other keeps the published photo. */
  async function readPhoto({ photoFileName }: OwnRecipe): Promise<string | null | undefined> {
    if (photoFileName === undefined) return null;
    return (
      (await fileStorage.readBase64(getRecipePhotoPath(accountId, photoFileName))) ?? undefined
    );
  }

  async function publishRecipe(recipe: OwnRecipe, isUpdate: boolean): Promise<void> {
    if (!checkVerifiedEmail()) return;
    const result = await sendRecipe({ recipe, photo: await readPhoto(recipe) });
    if (!result.data || 'blockedWord' in result.data) return;
    playImpactHaptic();
    const isUnderReview = result.data.post.moderationStatus === 'under_review';
    const listedKey = isUpdate ? 'publish.updated' : 'publish.done';
    showToast({ message: t(isUnderReview ? 'publish.underReview' : listedKey) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    publishRecipe,
    blockedWord: data && 'blockedWord' in data ? data.blockedWord : undefined,
    error,
  };
}
