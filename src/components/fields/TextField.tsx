import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { usePlatformComponents } from '@/services/PlatformComponents';
import { createStyles, spacing, typography, useTheme } from '@/theme';

import { MAX_FONT_SCALE } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { SheetIdContext } from '../overlays/sheetStack';
import { Field, type FieldProps, useFieldBoxStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit shown after the text. */
  suffix?: string;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  /** Initial height of a `multiline` field. */
  minLineCount?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  trailing,
  minLineCount = 3,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, scheme } = useTheme();
  const { BottomSheetTextInput } = usePlatformComponents();
  const Input = use(SheetIdContext) === undefined ? TextInput : BottomSheetTextInput;
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = minLineCount * typography.input.lineHeight + 2 * spacing.md;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
          inputProps.editable === false && boxStyles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // iOS takes the caret's colour from this prop; Android would draw an opaque highlight.
          selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: iOS misaligns single-line inputs that have one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 200, lineHeight: typography.input.lineHeight, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
}));
