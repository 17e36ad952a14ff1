import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';

import {
  type CardSection,
  EmptyState,
  IconButton,
  Screen,
  ScreenCardList,
  SkeletonList,
} from '@/components';
import type { EmptyStateProps } from '@/components/feedback/EmptyState';
import { formatDate } from '@/locales/format';
import { type MemberRecord, useLatestRecords } from '@/store';
import { getMonth, type Month } from '@/store/records/partitionKeys';

const PAGE_SIZE = 40;

type HistoryType = 'weightEntry' | 'workoutEntry';

interface HistoryItem<Type extends HistoryType> {
  record: MemberRecord<Type>;
  /** Absent for the earliest record that is loaded. */
  previousRecord?: MemberRecord<Type>;
}

interface HistoryScreenProps<Type extends HistoryType> {
  type: Type;
  title: string;
  addLabel: string;
  onAdd: () => void;
  emptyState: EmptyStateProps;
  renderRow: (item: HistoryItem<Type>) => ReactElement;
}

/** `records` are in ascending order; the sections and their items are newest first. */
function groupByMonth<Type extends HistoryType>(
  records: readonly MemberRecord<Type>[],
): CardSection<HistoryItem<Type>>[] {
  const itemsByMonth = new Map<Month, HistoryItem<Type>[]>();
  records.forEach((record, index) => {
    const month = getMonth(record.data.date);
    const item = { record, previousRecord: records[index - 1] };
    itemsByMonth.set(month, [item, ...(itemsByMonth.get(month) ?? [])]);
  });
  return [...itemsByMonth]
    .reverse()
    .map(([month, items]) => ({ title: formatDate(`${month}-01`, 'month'), items }));
}

/** Lists the records of a type by month, and loads earlier months as the list scrolls. */
export function HistoryScreen<Type extends HistoryType>({
  type,
  title,
  addLabel,
  onAdd,
  emptyState,
  renderRow,
}: HistoryScreenProps<Type>): ReactElement {
  const { records, isLoading, loadMore } = useLatestRecords(type, PAGE_SIZE);
  const sections = useMemo(() => groupByMonth(records), [records]);
  return (
    <Screen
      title={title}
      headerActions={<IconButton variant="tinted" icon={Plus} label={addLabel} onPress={onAdd} />}
      isScrollable={false}
    >
      <ScreenCardList
        sections={sections}
        getKey={({ record }) => `${record.data.date}/${record.id}`}
        renderItem={renderRow}
        onEndReached={loadMore}
        emptyState={
          isLoading ? (
            <SkeletonList />
          ) : (
            <EmptyState {...emptyState} action={{ label: addLabel, onPress: onAdd }} />
          )
        }
      />
    </Screen>
  );
}
