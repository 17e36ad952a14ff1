import {
  type FoodEntry,
  getDefaultSlot,
  isMealInProgress,
  isSameFood,
  type LocalDate,
  type MealSlot,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SectionLabel } from '@/components';
import { useLogMeal } from '@/components/food';
import { useCurrentTime } from '@/services/clock/useCurrentTime';
import { useCurrentDate, useRecordsOnDate, useSelectedDate } from '@/store';
import { spacing } from '@/theme';

import { UsualTile } from './UsualTile';
import { useUsualChoices } from './useUsualChoices';

interface UsualTilesProps {
  date: LocalDate;
  slot: MealSlot;
  slotEntries: readonly FoodEntry[];
}

function UsualTiles({ date, slot, slotEntries }: UsualTilesProps): ReactElement | null {
  const { t } = useTranslation('addFood');
  const logMeal = useLogMeal();
  const choices = useUsualChoices(date, slot);
  if (choices.length === 0) return null;

  return (
    <>
      <SectionLabel title={t(`usual.titles.${slot}`)} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {choices.map(({ key, servings }) => {
          const items = servings.filter(
            ({ food }) => !slotEntries.some((entry) => isSameFood(entry.food, food)),
          );
          return (
            <UsualTile
              key={key}
              servings={servings}
              remainingServings={items}
              slot={slot}
              onLog={() => logMeal({ date, slot, items })}
            />
          );
        })}
      </ScrollView>
    </>
  );
}

/** At a mealtime, logs the member's usual foods from Today with one tap each. */
export function UsualShortcuts(): ReactElement | null {
  const now = useCurrentTime(millisecondsInMinute);
  const date = useCurrentDate();
  const isToday = useSelectedDate() === date;
  const { records, isLoading } = useRecordsOnDate('foodEntry', date);
  const slot = getDefaultSlot(now);
  const slotEntries = records.map(({ data }) => data).filter((entry) => entry.slot === slot);
  // Every other hour is the snack slot, and Today does not suggest eating between meals.
  if (!isToday || isLoading || slot === 'snack' || !isMealInProgress(slotEntries, now)) return null;
  return <UsualTiles date={date} slot={slot} slotEntries={slotEntries} />;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
