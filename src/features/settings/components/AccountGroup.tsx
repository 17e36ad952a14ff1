import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

import { SyncRow } from './SyncRow';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation(['account', 'settings']);
  const navigation = useNavigation();
  return (
    <ListGroup title={t('settings:groups.account')}>
      <SyncRow />
      <ListRow
        icon={KeyRound}
        title={t('password.rowTitle')}
        subtitle={t('password.rowSubtitle')}
        onPress={() => navigation.navigate('ConfirmIdentity', { nextScreen: 'ChangePassword' })}
      />
      <ListRow
        icon={Download}
        title={t('export.title')}
        subtitle={t('export.rowSubtitle')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
