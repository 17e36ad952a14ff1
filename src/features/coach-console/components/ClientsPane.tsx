import { useNavigation } from '@react-navigation/native';
import { type ClientSummary, filterByName } from '@sorrel/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Banner,
  type CardSection,
  EmptyState,
  IconButton,
  ListRow,
  QueryPlaceholder,
  ScreenBody,
  ScreenCardList,
  SearchField,
  useIsCompact,
} from '@/components';
import { spacing } from '@/theme';

import { useClients } from '../hooks/useClients';
import { AttentionBadges } from './AttentionBadges';

const MIN_SEARCHABLE_COUNT = 8;

function ClientRow({ client }: { client: ClientSummary }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('coachConsole');
  // On a small phone the badges need the width of the avatar.
  const isCompact = useIsCompact();
  const { memberId, threadId, name, reasons, subscription } = client;

  function getSubtitle(): string | undefined {
    if (!subscription.sharesDiary) return t('clients.diaryPrivate');
    return reasons.length > 0 ? undefined : subscription.planTitle;
  }

  return (
    <ListRow
      leading={!isCompact && <Avatar name={name} />}
      title={name}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Client', { memberId })}
      trailing={
        reasons.some(({ type }) => type === 'unread') && (
          <IconButton
            variant="tinted"
            icon={MessageCircle}
            label={t('clients.reply', { name })}
            onPress={() => navigation.navigate('Chat', { threadId })}
          />
        )
      }
    >
      <AttentionBadges reasons={reasons} />
    </ListRow>
  );
}

function createSection(title: string, items: ClientSummary[]): CardSection<ClientSummary> {
  return { title: `${title} · ${items.length}`, items };
}

export function ClientsPane(): ReactElement {
  const { t } = useTranslation('coachConsole');
  const query = useClients();
  const [searchText, setSearchText] = useState('');
  const clients = query.data ?? [];
  const matches = searchText.trim()
    ? filterByName(clients, searchText, ({ name }) => name)
    : clients;

  if (clients.length === 0) {
    return (
      <ScreenBody>
        {query.data ? (
          <EmptyState
            icon={UsersRound}
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenBody>
    );
  }
  const isSearchable = clients.length >= MIN_SEARCHABLE_COUNT || searchText !== '';
  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('clients.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.field}
        />
      )}
      <ScreenCardList
        sections={[
          createSection(
            t('clients.needsAttention'),
            matches.filter(({ reasons }) => reasons.length > 0),
          ),
          createSection(
            t('clients.onTrack'),
            matches.filter(({ reasons }) => reasons.length === 0),
          ),
        ]}
        getKey={({ memberId }) => memberId}
        renderItem={(client) => <ClientRow client={client} />}
        emptyState={<Banner message={t('clients.noMatch')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
