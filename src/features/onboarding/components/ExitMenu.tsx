import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components';
import { useSignOut } from '@/store';

interface ExitMenuProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Offers deletion too, because an account without a profile cannot reach Settings. */
export function ExitMenu(sheetProps: ExitMenuProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'account']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <MenuSheet
      {...sheetProps}
      title={t('signOut.title')}
      actions={[
        {
          icon: LogOut,
          label: t('signOut.action'),
          description: t('signOut.message'),
          onPress: signOut,
        },
        {
          icon: Trash,
          label: t('account:deletion.title'),
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
