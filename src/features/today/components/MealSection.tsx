import {
  calculateEntryNutrients,
  type LocalDate,
  type MealSlot,
  listKnownMacros,
  sumKnownNutrients,
} from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FoodTile,
  IconButton,
  IconTile,
  ListRow,
  Row,
  SLOT_APPEARANCE,
  useIsCompact,
} from '@/components';
import { formatKcal, formatNumber } from '@/locales/format';
import { useFileUri } from '@/services/fileStorage/useFileUri';
import type { MemberRecord } from '@/store';
import { sizes, spacing } from '@/theme';

import type { MealListSlots } from '../todaySlots';
import { EntryRow } from './EntryRow';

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
  const isCompact = useIsCompact();
  const hasEntries = entries.length > 0;
  const slotProps = { date, slot, hasEntries };
  const nutrients = sumKnownNutrients(entries.map(({ data }) => calculateEntryNutrients(data)));
  const macroText = listKnownMacros(nutrients)
    .map(({ macro, grams }) => `${t(`common:macroInitials.${macro}`)} ${formatNumber(grams)}`)
    .join(' · ');
  const photoFileName = entries.find(({ data }) => data.photoFileName)?.data.photoFileName;
  const photoUri = useFileUri(photoFileName && getPhotoPath?.(photoFileName));

  const { icon, tone } = SLOT_APPEARANCE[slot];
  const tile = photoUri ? (
    <FoodTile photoUri={photoUri} />
  ) : (
    <IconTile icon={icon} tone={hasEntries ? tone : 'neutral'} size={sizes.tile} />
  );

  return (
    <View style={hasEntries && styles.withEntries}>
      <ListRow
        // Beside two buttons, a tile would leave a narrow screen one word a line.
        leading={!isCompact && tile}
        title={
          hasEntries
            ? t('meals.slotTitle', { slot: slotName, kcal: formatKcal(nutrients.kcal) })
            : slotName
        }
        subtitle={hasEntries ? macroText : t('meals.emptySlot')}
        trailing={
          <Row gap="none">
            {MealActions && <MealActions {...slotProps} />}
            <IconButton
              variant="tinted"
              icon={Plus}
              label={t('meals.addTo', { slot: slotName })}
              onPress={onAddFood}
            />
          </Row>
        }
      />
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          photoUri={entry.data.photoFileName === photoFileName ? photoUri : undefined}
          onPress={() => onEditEntry(entry)}
        />
      ))}
      {MealAccessory && <MealAccessory {...slotProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ withEntries: { paddingBottom: spacing.sm } });
