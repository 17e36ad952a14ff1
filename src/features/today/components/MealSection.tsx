import {
  calculateEntryNutrients,
  type LocalDate,
  type MealSlot,
  listKnownMacros,
  sumKnownNutrients,
} from '@sorrel/domain';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodTile, IconButton, IconTile, ListRow } from '@/components';
import { formatKcal, formatNumber } from '@/locales/format';
import { useFileUri } from '@/services/fileStorage/useFileUri';
import type { MemberRecord } from '@/store';
import { sizes, spacing } from '@/theme';

import type { MealListSlots } from '../todaySlots';
import { EntryRow } from './EntryRow';

const SLOT_ICONS = { breakfast: Sunrise, lunch: Sun, dinner: Moon, snack: Apple };

interface MealSectionProps extends Omit<MealListSlots, 'mealShortcuts'> {
  date: LocalDate;
  slot: MealSlot;
  entries: MemberRecord<'foodEntry'>[];
  onAddFood: () => void;
  onEditEntry: (entry: MemberRecord<'foodEntry'>) => void;
}

export function MealSection({
  date,
  slot,
  entries,
  onAddFood,
  onEditEntry,
  MealActions,
  MealAccessory,
  getPhotoPath,
}: MealSectionProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const slotName = t(`common:slots.${slot}`);
  const [firstEntry] = entries;
  const slotProps = { date, slot, hasEntries: firstEntry !== undefined };
  const nutrients = sumKnownNutrients(entries.map(({ data }) => calculateEntryNutrients(data)));
  const macroText = listKnownMacros(nutrients)
    .map(({ macro, grams }) => `${t(`common:macroInitials.${macro}`)} ${formatNumber(grams)}`)
    .join(' · ');
  const photoFileName = entries.find(({ data }) => data.photoFileName)?.data.photoFileName;
  const photoUri = useFileUri(photoFileName && getPhotoPath?.(photoFileName));

  const headerProps = firstEntry
    ? {
        title: t('meals.slotTitle', { slot: slotName, kcal: formatKcal(nutrients.kcal) }),
        subtitle: macroText || undefined,
        leading: <FoodTile illustration={firstEntry.data.food.illustration} photoUri={photoUri} />,
      }
    : {
        title: slotName,
        subtitle: t('meals.emptySlot'),
        leading: <IconTile icon={SLOT_ICONS[slot]} tone="neutral" size={sizes.tile} />,
      };

  return (
    <View style={firstEntry && styles.withEntries}>
      <ListRow
        {...headerProps}
        trailing={
          <>
            {MealActions && <MealActions {...slotProps} />}
            <IconButton
              variant="tinted"
              icon={Plus}
              label={t('meals.addTo', { slot: slotName })}
              onPress={onAddFood}
            />
          </>
        }
      />
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onEditEntry(entry)} />
      ))}
      {MealAccessory && <MealAccessory {...slotProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ withEntries: { paddingBottom: spacing.sm } });
