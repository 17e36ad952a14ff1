import type { Person } from '@sorrel/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryPlaceholder,
  Screen,
  ScreenCardList,
} from '@/components';
import { useBlockActions } from '@/components/safety';
import { useListBlockedPeopleQuery } from '@/store/server/safetyApi';

function BlockedPersonRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['community', 'safety']);
  const { unblockPerson } = useBlockActions();
  return (
    <ListRow
      title={person.name}
      leading={<Avatar name={person.name} />}
      trailing={
        <Button
          // The list recycles rows, and a pending request belongs to one person.
          key={person.id}
          variant="neutral"
          size="small"
          label={t('blocked.unblock')}
          accessibilityLabel={t('safety:block.undoAction', { name: person.name })}
          onPress={() => unblockPerson(person)}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = useListBlockedPeopleQuery(undefined, { refetchOnMountOrArgChange: true });
  const people = query.data ?? [];
  return (
    <Screen title={t('blocked.title')} isScrollable={false}>
      <ScreenCardList
        sections={[{ items: people }]}
        getKey={({ id }) => id}
        renderItem={(person) => <BlockedPersonRow person={person} />}
        footnote={people.length > 0 ? t('blocked.explanation') : undefined}
        emptyState={
          query.data ? (
            <EmptyState
              icon={HeartHandshake}
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </Screen>
  );
}
