import { useNavigation } from '@react-navigation/native';
import type { CaseDecision, ReportCase } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FailureBanner, Row, Sheet, useToast } from '@/components';
import { getApiFailure } from '@/store';

import { useDecideCaseMutation } from '../reportsApi';
import { UpholdForm } from './UpholdForm';

export function CaseActions({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const showToast = useToast();
  const [decideCase, { error, isLoading }] = useDecideCaseMutation();
  const [isUpholding, setIsUpholding] = useState(false);
  const { id: caseId, targetType, subject, versions, isHidden } = reportCase;
  const { name } = subject;
  const isPerson = targetType === 'person';

  async function submitDecision(decision: CaseDecision): Promise<void> {
    const result = await decideCase({ caseId, versionCount: versions.length, decision });
    // The form keeps its choices for a retry. A final refusal needs another look at the case.
    if (!result.error || getApiFailure(result.error).kind === 'final') setIsUpholding(false);
    if (result.error) return;
    const outcome = isHidden && decision.action === 'dismiss' ? 'restore' : decision.action;
    showToast({ message: t(`decision.done.${outcome}`, { name }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <FailureBanner error={error} />
      <Row align="stretch">
        <Button
          variant="danger"
          label={t(isPerson ? 'case.suspend' : 'case.remove')}
          isDisabled={isLoading}
          onPress={() => setIsUpholding(true)}
          style={styles.button}
        />
        <Button
          label={t(isHidden ? 'case.restore' : 'case.dismiss')}
          onPress={() => submitDecision({ action: 'dismiss' })}
          style={styles.button}
        />
      </Row>
      <Sheet
        isOpen={isUpholding}
        onClose={() => setIsUpholding(false)}
        title={t(isPerson ? 'decision.suspendTitle' : 'decision.removeTitle', { name })}
        subtitle={t('decision.subtitle', { name })}
      >
        <UpholdForm reportCase={reportCase} error={error} onSubmit={submitDecision} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
