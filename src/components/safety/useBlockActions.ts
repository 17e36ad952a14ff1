import type { Person } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { useBlockPersonMutation, useUnblockPersonMutation } from '@/store/server/safetyApi';

import { formatFailure } from '../feedback/formatFailure';
import { useConfirm } from '../overlays/ConfirmProvider';
import { useToast } from '../overlays/ToastProvider';

interface BlockActions {
  /** Asks first, and resolves to whether `person` is now blocked. */
  blockPerson: (person: Person, note?: string) => Promise<boolean>;
  unblockPerson: (person: Person) => Promise<void>;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation('safety');
  const confirm = useConfirm();
  const showToast = useToast();
  const [addBlock] = useBlockPersonMutation();
  const [removeBlock] = useUnblockPersonMutation();

  return {
    async blockPerson({ id, name }, note) {
      const isConfirmed = await confirm({
        title: t('block.title', { name }),
        message: [t('block.message'), note].filter(Boolean).join(' '),
        confirmLabel: t('block.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const { error } = await addBlock({ personId: id });
      showToast({ message: error ? formatFailure(error) : t('block.done', { name }) });
      return !error;
    },
    async unblockPerson({ id, name }) {
      const { error } = await removeBlock({ personId: id });
      showToast({ message: error ? formatFailure(error) : t('block.undone', { name }) });
    },
  };
}
