import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CheckMark } from './CheckMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shows only the mark; screen readers still read `label`. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
