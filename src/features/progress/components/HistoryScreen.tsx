import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';

import { Card, EmptyState, IconButton, Screen, ScreenList, SkeletonList } from '@/components';
import type { EmptyStateProps } from '@/components/feedback/EmptyState';
import { type MemberRecord, useRecords } from '@/store';
import { spacing } from '@/theme';

interface HistoryScreenProps<Type extends 'weightEntry' | 'workoutEntry'> {
  type: Type;
  title: string;
  addLabel: string;
  onAdd: () => void;
  emptyState: EmptyStateProps;
  renderRow: (record: MemberRecord<Type>) => ReactElement;
}

/** Lists every record of a type, newest first. */
export function HistoryScreen<Type extends 'weightEntry' | 'workoutEntry'>({
  type,
  title,
  addLabel,
  onAdd,
  emptyState,
  renderRow,
}: HistoryScreenProps<Type>): ReactElement {
  const { records, isLoading } = useRecords(type);
  const newestFirst = useMemo(() => [...records].reverse(), [records]);
  return (
    <Screen
      title={title}
      headerActions={<IconButton variant="tinted" icon={Plus} label={addLabel} onPress={onAdd} />}
      isScrollable={false}
    >
      <ScreenList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        // A record added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Card isFlush style={{ paddingHorizontal: spacing.lg }}>
            {renderRow(item)}
          </Card>
        )}
        ListEmptyComponent={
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
