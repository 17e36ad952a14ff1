import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

import { useClients } from '../hooks/useClients';

/** The coach's entry on Today. */
export function ConsoleCard(): ReactElement {
  const { t } = useTranslation('coachConsole');
  const navigation = useNavigation();
  const clients = useClients().data ?? [];
  const attentionCount = clients.filter(({ reasons }) => reasons.length > 0).length;

  function getSummary(): string {
    if (attentionCount > 0) return t('today.attention', { count: attentionCount });
    return clients.length > 0
      ? t('today.allWell', { count: clients.length })
      : t('today.noClients');
  }

  return (
    <ListGroup>
      <ListRow
        icon={UsersRound}
        tone={attentionCount > 0 ? 'accent' : 'primary'}
        title={t('title')}
        subtitle={getSummary()}
        onPress={() => navigation.navigate('CoachConsole')}
      />
    </ListGroup>
  );
}
