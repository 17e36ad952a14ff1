import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the screen is removed. Call `allowRemoval` after a save, before navigating. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowRemoval: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowRemoval: () => {
      isRemovalAllowedRef.current = true;
    },
  };
}
