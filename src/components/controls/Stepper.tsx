import { clampNumber, roundToDigits } from '@sorrel/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/locales/format';
import { createStyles, radius, sizes } from '@/theme';

import { useChangeAnnouncement } from '../base/announcements';
import { playSelectionHaptic } from '../base/haptics';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../buttons/IconButton';

interface StepperProps {
  /** Names the value for screen readers: "Increase {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  limits: { min: number; max: number };
  step?: number;
  valueText?: string;
  /** Makes the value a button, for example to type it. */
  onValuePress?: () => void;
}

export function Stepper({
  label,
  value,
  onChange,
  limits,
  step = 1,
  valueText = formatNumber(value, 2),
  onValuePress,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  useChangeAnnouncement(valueText);

  function changeValue(delta: number): void {
    playSelectionHaptic();
    onChange(clampNumber(roundToDigits(value + delta, 4), limits.min, limits.max));
  }

  return (
    <Row gap="none" justify="space-between" style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={Minus}
        label={t('actions.decrease', { label })}
        isDisabled={value <= limits.min}
        onPress={() => changeValue(-step)}
      />
      <Touchable
        role={onValuePress ? 'button' : 'none'}
        aria-label={`${label}, ${valueText}`}
        onPress={onValuePress}
        style={styles.value}
      >
        <Text variant="rowTitle" align="center" isTabular>
          {valueText}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('actions.increase', { label })}
        isDisabled={value >= limits.max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { borderRadius: radius.tile, backgroundColor: colors.inset },
  value: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
