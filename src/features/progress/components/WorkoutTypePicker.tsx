import { WORKOUT_TYPES, type WorkoutType } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { WORKOUT_ICONS } from '../workoutIcons';

interface WorkoutTypePickerProps {
  value: WorkoutType;
  onChange: (value: WorkoutType) => void;
}

export function WorkoutTypePicker({ value, onChange }: WorkoutTypePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('progress');
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('workouts.type')}>
      {WORKOUT_TYPES.map((workoutType) => {
        const isSelected = workoutType === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={workoutType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(workoutType)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon icon={WORKOUT_ICONS[workoutType]} size={22} color={color} />
            <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.3}>
              {t(`workouts.types.${workoutType}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
