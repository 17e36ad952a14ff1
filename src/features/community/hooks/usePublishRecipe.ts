import { useNavigation } from '@react-navigation/native';
import type { OwnRecipe } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, useToast } from '@/components';
import { useVerifiedEmailCheck } from '@/components/safety';

import { usePublishRecipeMutation } from '../api';

interface Publishing {
  publishRecipe: (recipe: OwnRecipe, isUpdate: boolean) => Promise<void>;
  blockedWord?: string;
  error: unknown;
}

export function usePublishRecipe(): Publishing {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const showToast = useToast();
  const checkVerifiedEmail = useVerifiedEmailCheck();
  const [sendRecipe, { data, error }] = usePublishRecipeMutation();

  async function publishRecipe(recipe: OwnRecipe, isUpdate: boolean): Promise<void> {
    if (!checkVerifiedEmail()) return;
    const result = await sendRecipe({ recipe });
    if (!result.data || 'blockedWord' in result.data) return;
    playImpactHaptic();
    showToast({ message: t(isUpdate ? 'publish.updated' : 'publish.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    publishRecipe,
    blockedWord: data && 'blockedWord' in data ? data.blockedWord : undefined,
    error,
  };
}
