import { type LocalDate, MEAL_SLOTS, type MealSlot } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  FoodTile,
  ListGroup,
  Row,
  SectionLabel,
  SkeletonList,
  Text,
} from '@/components';
import { type MemberRecord, useCurrentDate, useRecordsOnDate } from '@/store';

import type { MealListSlots } from '../todaySlots';
import { EntrySheet } from './EntrySheet';
import { MealSection } from './MealSection';

interface MealListProps extends MealListSlots {
  date: LocalDate;
  onAddFood: (slot?: MealSlot) => void;
}

function FirstMealCard({ date, onPress }: { date: LocalDate; onPress: () => void }): ReactElement {
  const { t } = useTranslation('today');
  const isToday = useCurrentDate() === date;
  return (
    <Card tone="primary" onPress={onPress}>
      <Row gap="md">
        <FoodTile illustration="steaming_bowl" />
        <Column flex={1} gap="none">
          <Text variant="rowTitle">{t('meals.emptyTitle')}</Text>
          <Text variant="supporting">{t(isToday ? 'meals.emptyToday' : 'meals.emptyPast')}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function MealList({
  date,
  onAddFood,
  mealShortcuts,
  ...sectionSlots
}: MealListProps): ReactElement {
  const { t } = useTranslation('today');
  const { records, isLoading } = useRecordsOnDate('foodEntry', date);
  // The entry is kept after closing, so that the sheet has content while it slides away.
  const [editor, setEditor] = useState<{ entry: MemberRecord<'foodEntry'>; isOpen: boolean }>();
  const entries = [...records].sort((left, right) => left.data.loggedAt - right.data.loggedAt);

  return (
    <>
      <SectionLabel title={t('meals.title')} trailing={mealShortcuts} />
      {isLoading ? (
        <SkeletonList rowCount={MEAL_SLOTS.length} />
      ) : (
        <>
          {entries.length === 0 && <FirstMealCard date={date} onPress={() => onAddFood()} />}
          <ListGroup>
            {MEAL_SLOTS.map((slot) => (
              <MealSection
                key={slot}
                date={date}
                slot={slot}
                entries={entries.filter(({ data }) => data.slot === slot)}
                onAddFood={() => onAddFood(slot)}
                onEditEntry={(entry) => setEditor({ entry, isOpen: true })}
                {...sectionSlots}
              />
            ))}
          </ListGroup>
        </>
      )}
      {editor && <EntrySheet {...editor} onClose={() => setEditor({ ...editor, isOpen: false })} />}
    </>
  );
}
