import { useNavigation } from '@react-navigation/native';
import { type ClientSummary, filterByName, type Subscription } from '@sorrel/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  ScreenBody,
  SearchField,
} from '@/components';

import { useClients } from '../hooks/useClients';
import { AttentionBadges } from './AttentionBadges';

const MIN_SEARCHABLE_COUNT = 8;

function ClientGroup({
  title,
  clients,
}: {
  title: string;
  clients: ClientSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useTranslation('coachConsole');

  function getSubtitle(
    { sharesDiary, planTitle }: Subscription,
    hasReasons: boolean,
  ): string | undefined {
    if (!sharesDiary) return t('clients.diaryPrivate');
    return hasReasons ? undefined : planTitle;
  }

  if (clients.length === 0) return null;
  return (
    <ListGroup title={`${title} · ${clients.length}`}>
      {clients.map(({ memberId, name, reasons, subscription }) => (
        <ListRow
          key={memberId}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={getSubtitle(subscription, reasons.length > 0)}
          onPress={() => navigation.navigate('Client', { memberId })}
        >
          <AttentionBadges reasons={reasons} />
        </ListRow>
      ))}
    </ListGroup>
  );
}

export function ClientsPane(): ReactElement {
  const { t } = useTranslation('coachConsole');
  const query = useClients();
  const [searchText, setSearchText] = useState('');
  const clients = query.data ?? [];
  const matches = searchText.trim()
    ? filterByName(clients, searchText, ({ name }) => name)
    : clients;

  return (
    <ScreenBody>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={UsersRound}
          title={t('clients.emptyTitle')}
          message={t('clients.emptyMessage')}
        />
      )}
      {(clients.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField label={t('clients.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {clients.length > 0 && matches.length === 0 && <Banner message={t('clients.noMatch')} />}
      <ClientGroup
        title={t('clients.needsAttention')}
        clients={matches.filter(({ reasons }) => reasons.length > 0)}
      />
      <ClientGroup
        title={t('clients.onTrack')}
        clients={matches.filter(({ reasons }) => reasons.length === 0)}
      />
    </ScreenBody>
  );
}
