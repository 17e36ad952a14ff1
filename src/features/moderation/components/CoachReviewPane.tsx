import {
  COACH_LIMITS,
  COACH_STATUSES,
  type CoachAccount,
  type CoachStatus,
  toLocalDate,
} from '@sorrel/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Chip,
  Column,
  EmptyState,
  FilterBar,
  ListRow,
  PagedList,
  SearchField,
  Text,
} from '@/components';
import { CoachAvatar, formatCoachSubtitle } from '@/components/coaching';
import { formatDate } from '@/locales/format';
import { spacing } from '@/theme';

import { useListCoachAccountsInfiniteQuery } from '../coachReviewApi';
import { CoachReviewSheet } from './CoachReviewSheet';

function CoachAccountCard({
  coach,
  onPress,
}: {
  coach: CoachAccount;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const date = formatDate(toLocalDate(coach.statusChangedAt), 'short');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CoachAvatar coach={coach} />}
        title={coach.name}
        subtitle={formatCoachSubtitle(coach)}
        onPress={onPress}
      >
        <Text variant="supporting">{t(`coaches.since.${coach.status}`, { date })}</Text>
      </ListRow>
    </Card>
  );
}

export function CoachReviewPane(): ReactElement {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<CoachStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const [selectedCoach, setSelectedCoach] = useState<CoachAccount>();
  const namePrefix = searchText.trim();
  const query = useListCoachAccountsInfiniteQuery(
    { status, namePrefix },
    { refetchOnMountOrArgChange: true },
  );
  const emptyKey = status === 'pending' ? 'coaches.noApplications' : 'coaches.noCoaches';

  return (
    <>
      <FilterBar>
        {COACH_STATUSES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`coaches.statuses.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </FilterBar>
      <Column style={styles.search}>
        <SearchField
          label={t('coaches.search')}
          maxLength={COACH_LIMITS.name.max}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <PagedList
        query={query}
        emptyState={
          <EmptyState icon={Inbox} title={t(namePrefix ? 'coaches.noMatch' : emptyKey)} />
        }
        renderItem={({ item }) => (
          <CoachAccountCard coach={item} onPress={() => setSelectedCoach(item)} />
        )}
      />
      <CoachReviewSheet coach={selectedCoach} onClose={() => setSelectedCoach(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { paddingVertical: spacing.xs },
});
