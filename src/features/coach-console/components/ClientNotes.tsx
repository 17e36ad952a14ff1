import { type ClientDetail, MAX_CLIENT_NOTE_LENGTH } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  SectionLabel,
  TextField,
  useDiscardGuard,
  useFailureToast,
  useToast,
} from '@/components';

import { useSaveClientNoteMutation } from '../coachConsoleApi';

export function ClientNotes({
  client: { memberId, note },
}: {
  client: ClientDetail;
}): ReactElement {
  const { t } = useTranslation('coachConsole');
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [saveNote] = useSaveClientNoteMutation();
  const [text, setText] = useState(note);
  const [savedText, setSavedText] = useState(note);
  const isChanged = text !== savedText;
  useDiscardGuard(isChanged);

  async function submitNote(): Promise<void> {
    if (!(await reportFailure(saveNote({ memberId, text })))) return;
    setSavedText(text);
    showToast({ message: t('client.notesSaved') });
  }

  return (
    <Column>
      <SectionLabel title={t('client.notes')} />
      <TextField
        isLabelHidden
        multiline
        minLineCount={4}
        label={t('client.notes')}
        placeholder={t('client.notesPlaceholder')}
        hint={t('client.notesHint')}
        maxLength={MAX_CLIENT_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {isChanged && <Button variant="tinted" label={t('client.saveNotes')} onPress={submitNote} />}
    </Column>
  );
}
