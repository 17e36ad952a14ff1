import { MAX_MESSAGE_LENGTH } from '@sorrel/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, TextField } from '@/components';
import { spacing } from '@/theme';

import { useChatDraft } from '../hooks/useChatDraft';

export function ChatComposer({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('coaching');
  const { text, setText, canSend, sendDraft, isOutboxFull } = useChatDraft(threadId);
  return (
    <Row align="flex-end">
      <TextField
        isLabelHidden
        multiline
        minLineCount={1}
        label={t('chat.input')}
        placeholder={t('chat.input')}
        hint={isOutboxFull ? t('chat.outboxFull') : undefined}
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <View style={styles.send}>
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, send: { marginBottom: spacing.xs } });
