import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Field, useFieldBoxStyles } from '../fields/Field';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps<Values extends { code: string }> {
  control: Control<Values>;
  /** Called when the last digit is typed, pasted or filled in by the system. */
  onComplete: () => void;
}

/** One transparent input covers the six boxes, so that pasting and autofill work as usual. */
export function CodeField<Values extends { code: string }>({
  control,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const { scheme } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { field, fieldState } = useController({ control, name: 'code' as FieldPath<Values> });
  const { ref, value: code, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;

  function handleChangeText(text: string): void {
    const digits = normalizeSignInCode(text);
    // A whole code that is pasted or autofilled arrives after the digits that the field has.
    const isCodeAppended = digits.length === code.length + SIGN_IN_CODE_LENGTH;
    const nextCode = digits.slice(isCodeAppended ? code.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
    onChange(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) onComplete();
  }

  return (
    <Field label={t('code.label')} error={fieldState.error && t('code.incomplete')}>
      <View>
        <Row aria-hidden>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[boxStyles.box, styles.box, index === activeIndex && boxStyles.focused]}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  box: { flex: 1, height: 60, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
}));
