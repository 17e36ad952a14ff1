import type { VolumeUnit } from '@sorrel/domain';
import GlassWater from 'lucide-react-native/icons/glass-water';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components';
import { formatQuantity } from '@/locales/format';
import { createStyles, radius, spacing } from '@/theme';

import { PRESET_WATER_AMOUNTS } from '../waterAmounts';

/** The glass grows with each preset. */
const ICON_SIZE = { first: 18, step: 4 };

interface WaterPresetsProps {
  unit: VolumeUnit;
  onSelect: (volume: number) => void;
}

export function WaterPresets({ unit, onSelect }: WaterPresetsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  return (
    <Row wrap align="stretch">
      {PRESET_WATER_AMOUNTS[unit].map((volume, index) => {
        const amount = formatQuantity(volume, unit);
        return (
          <Touchable
            key={volume}
            aria-label={t('water.quickAdd', { amount })}
            onPress={() => onSelect(volume)}
            style={styles.preset}
          >
            <Icon icon={GlassWater} size={ICON_SIZE.first + index * ICON_SIZE.step} color="water" />
            <Text variant="supporting" weight="semibold" color="water">
              {amount}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.waterTint,
  },
}));
