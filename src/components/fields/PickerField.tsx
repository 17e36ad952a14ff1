import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Field, type FieldProps, useFieldBoxStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        style={[boxStyles.box, fieldProps.error !== undefined && boxStyles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text variant="input" color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
