import { CLASS_LIMITS, cueTextSchema, type LiveClass } from '@sorrel/domain';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button, Row, TextField, useConfirm, useFailureToast } from '@/components';

import { useEndClassMutation, useSendClassCueMutation, useStartClassMutation } from '../classesApi';

/** Each edit gets a new id, and a retry keeps it, so that one text is delivered once. */
const createCueDraft = (text = ''): { cueId: string; text: string } => ({
  cueId: createUuid(),
  text,
});

export function HostFooter({ liveClass }: { liveClass: LiveClass }): ReactElement {
  const { t } = useTranslation('classes');
  const reportFailure = useFailureToast();
  const [startClass] = useStartClassMutation();
  const [sendClassCue] = useSendClassCueMutation();
  const [draft, setDraft] = useState(() => createCueDraft());
  const classId = liveClass.id;
  const canSend = cueTextSchema.safeParse(draft.text).success;

  async function sendCue(): Promise<void> {
    if (!canSend || !(await reportFailure(sendClassCue({ classId, ...draft })))) return;
    setDraft((current) => (current === draft ? createCueDraft() : current));
  }

  if (liveClass.status !== 'live') {
    return (
      <Button
        icon={Radio}
        label={t('hosting.start')}
        onPress={() => reportFailure(startClass({ classId }))}
      />
    );
  }
  return (
    <Row>
      <TextField
        label={t('hosting.cueLabel')}
        isLabelHidden
        placeholder={t('hosting.cueLabel')}
        maxLength={CLASS_LIMITS.cue.max}
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft.text}
        onChangeText={(text) => setDraft(createCueDraft(text))}
        onSubmitEditing={() => void sendCue()}
        style={{ flex: 1 }}
      />
      <Button label={t('hosting.sendCue')} isDisabled={!canSend} onPress={sendCue} />
    </Row>
  );
}

export function EndClassButton({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('classes');
  const confirm = useConfirm();
  const reportFailure = useFailureToast();
  const [endClass] = useEndClassMutation();

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hosting.endTitle'),
      message: t('hosting.endMessage'),
      confirmLabel: t('hosting.end'),
      cancelLabel: t('hosting.keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) await reportFailure(endClass({ classId }));
  }

  return <Button variant="danger" size="small" label={t('hosting.end')} onPress={confirmEnd} />;
}
