import type { Person } from '@sorrel/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
} from '@/components';
import { useBlockActions } from '@/components/safety';
import { useListBlockedPeopleQuery } from '@/store/server/safetyApi';

function BlockedPeople({ people }: { people: Person[] }): ReactElement {
  const { t } = useTranslation(['community', 'safety']);
  const { unblockPerson } = useBlockActions();
  if (people.length === 0) {
    return (
      <EmptyState
        icon={HeartHandshake}
        title={t('blocked.emptyTitle')}
        message={t('blocked.emptyMessage')}
      />
    );
  }
  return (
    <ListGroup footnote={t('blocked.explanation')}>
      {people.map((person) => (
        <ListRow
          key={person.id}
          title={person.name}
          leading={<Avatar name={person.name} />}
          trailing={
            <Button
              variant="neutral"
              size="small"
              label={t('blocked.unblock')}
              accessibilityLabel={t('safety:block.undoAction', { name: person.name })}
              onPress={() => unblockPerson(person)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = useListBlockedPeopleQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('blocked.title')}>
      {query.data ? <BlockedPeople people={query.data} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
