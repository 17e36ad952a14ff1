import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../base/Stack';
import { IconButton } from '../buttons/IconButton';
import type { PressHandler } from '../buttons/usePendingPress';
import { TextField, type TextFieldProps } from './TextField';

interface ComposerProps extends TextFieldProps {
  sendLabel: string;
  canSend: boolean;
  onSend: PressHandler;
}

/** A growing text field with a send button, for a screen's footer. */
export function Composer({
  sendLabel,
  canSend,
  onSend,
  ...fieldProps
}: ComposerProps): ReactElement {
  return (
    <Row align="flex-end">
      <TextField
        isLabelHidden
        multiline
        minLineCount={1}
        placeholder={fieldProps.label}
        style={styles.field}
        {...fieldProps}
      />
      <View style={styles.send}>
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={sendLabel}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, send: { marginBottom: spacing.xs } });
