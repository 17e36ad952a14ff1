import {
  COACH_LIMITS,
  type CoachAccount,
  type CoachDecision,
  decisionReasonSchema,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  FailureBanner,
  Row,
  Sheet,
  SheetFooter,
  Text,
  TextField,
  useToast,
} from '@/components';
import { CoachBackground } from '@/components/coaching';

import { useDecideCoachMutation } from '../coachReviewApi';

interface ReasonFormProps {
  status: 'declined' | 'suspended';
  error: unknown;
  onTextChange: (text: string) => void;
  onSubmit: (decision: CoachDecision) => Promise<void>;
  onCancel: () => void;
}

function ReasonForm({
  status,
  error,
  onTextChange,
  onSubmit,
  onCancel,
}: ReasonFormProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = decisionReasonSchema.safeParse(text).data;

  async function submitReason(): Promise<void> {
    setIsSubmitted(true);
    if (reason) await onSubmit({ status, reason });
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('coaches.reason')}
        hint={t(`coaches.reasonHint.${status}`)}
        error={
          isSubmitted && !reason ? t('coaches.reasonError', COACH_LIMITS.decisionReason) : undefined
        }
        maxLength={COACH_LIMITS.decisionReason.max}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onTextChange(newText);
        }}
      />
      <SheetFooter>
        <FailureBanner error={error} />
        <Button variant="danger" label={t(`coaches.confirm.${status}`)} onPress={submitReason} />
        <Button variant="plain" label={t('common:actions.back')} onPress={onCancel} />
      </SheetFooter>
    </>
  );
}

interface CoachReviewProps {
  coach: CoachAccount;
  onReasonChange: (text: string) => void;
  onClose: () => void;
}

function CoachReview({ coach, onReasonChange, onClose }: CoachReviewProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [decideCoach, { error }] = useDecideCoachMutation();
  const [isRefusing, setIsRefusing] = useState(false);
  const { status, name, decisionReason } = coach;
  const isPending = status === 'pending';

  async function submitDecision(decision: CoachDecision): Promise<void> {
    const result = await decideCoach({ coachId: coach.id, decision });
    if (result.error) return;
    onClose();
    showToast({ message: t(`coaches.done.${decision.status}`, { name }) });
  }

  if (isRefusing) {
    return (
      <ReasonForm
        error={error}
        onTextChange={onReasonChange}
        status={isPending ? 'declined' : 'suspended'}
        onSubmit={submitDecision}
        onCancel={() => {
          onReasonChange('');
          setIsRefusing(false);
        }}
      />
    );
  }
  return (
    <>
      {decisionReason !== undefined && (
        <Banner title={t('coaches.reason')} message={decisionReason} />
      )}
      <Text weight="medium">{coach.headline}</Text>
      <CoachBackground coach={coach} />
      {status !== 'declined' && (
        <SheetFooter>
          <FailureBanner error={error} />
          <Row align="stretch">
            {status !== 'suspended' && (
              <Button
                variant="danger"
                label={t(isPending ? 'coaches.decline' : 'coaches.suspend')}
                onPress={() => setIsRefusing(true)}
                style={styles.button}
              />
            )}
            {status !== 'approved' && (
              <Button
                label={t(isPending ? 'coaches.approve' : 'coaches.reinstate')}
                onPress={() => submitDecision({ status: 'approved' })}
                style={styles.button}
              />
            )}
          </Row>
        </SheetFooter>
      )}
    </>
  );
}

interface CoachReviewSheetProps {
  /** The sheet is open while a coach is given. */
  coach: CoachAccount | undefined;
  onClose: () => void;
}

export function CoachReviewSheet({ coach, onClose }: CoachReviewSheetProps): ReactElement {
  const { t } = useTranslation('coaching');
  const [hasReason, setHasReason] = useState(false);

  function closeSheet(): void {
    setHasReason(false);
    onClose();
  }

  return (
    <Sheet
      isOpen={coach !== undefined}
      onClose={closeSheet}
      hasUnsavedChanges={hasReason}
      title={coach?.name}
      subtitle={coach && t(`kinds.${coach.kind}`)}
    >
      {coach && (
        <CoachReview
          coach={coach}
          onReasonChange={(text) => setHasReason(text.trim() !== '')}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
