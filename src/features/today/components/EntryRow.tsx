import { calculateEntryNutrients } from '@sorrel/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  FoodTile,
  Text,
  Touchable,
  useIsCompact,
  useIsLargeText,
} from '@/components';
import { formatFoodAmount, formatKcal } from '@/locales/format';
import { type MemberRecord, useIsSyncDelayed } from '@/store';
import { sizes, spacing } from '@/theme';

const ILLUSTRATION_SIZE = 32;

interface EntryRowProps {
  entry: MemberRecord<'foodEntry'>;
  /** The entry's photo, which stands in for a food without an illustration. */
  photoUri?: string;
  onPress: () => void;
}

export function EntryRow({ entry, photoUri, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation('today');
  // While sync works, an entry is pending for a moment only, and a badge would flicker.
  const isWaiting = useIsSyncDelayed() && entry.syncState === 'pending';
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const isFailed = entry.syncState === 'failed';
  const { food } = entry.data;
  const amount = formatFoodAmount(entry.data.amount, food.basis);
  const kcal = formatKcal(calculateEntryNutrients(entry.data).kcal);
  const syncText = isFailed ? t('sync.failed') : isWaiting ? t('sync.pending') : undefined;
  const label = t('entry.label', { name: food.name, amount, kcal });

  return (
    <Touchable
      aria-label={syncText ? `${label}, ${syncText}` : label}
      accessibilityHint={t('entry.hint')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && (
        <FoodTile
          illustration={food.illustration}
          photoUri={food.illustration === undefined ? photoUri : undefined}
          size={ILLUSTRATION_SIZE}
          style={!isCompact && styles.indented}
        />
      )}
      <Column flex={1} gap="none">
        <Text weight="medium" numberOfLines={2}>
          {food.name}
        </Text>
        <Text variant="supporting" numberOfLines={1}>
          {food.brand ? `${amount} · ${food.brand}` : amount}
        </Text>
        {syncText && (
          <Column style={styles.badge}>
            <Badge
              label={syncText}
              tone={isFailed ? 'warning' : 'neutral'}
              icon={isFailed ? CloudAlert : CloudOff}
            />
          </Column>
        )}
      </Column>
      <Text variant="supporting" isTabular>
        {kcal}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
  // Centers the illustration below the meal's tile.
  indented: { marginHorizontal: (sizes.tile - ILLUSTRATION_SIZE) / 2 },
  badge: { marginTop: spacing.xs },
});
