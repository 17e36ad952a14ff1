import { type CaseDecision, countReportReasons, type ReportCase } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureBanner, ListGroup, SheetFooter, SwitchRow, Text } from '@/components';
import { ReasonPicker } from '@/components/safety';

interface UpholdFormProps {
  reportCase: ReportCase;
  error: unknown;
  onSubmit: (decision: CaseDecision) => Promise<void>;
}

/** Asks for the reason of a removal or a suspension. A person can only be suspended. */
export function UpholdForm({ reportCase, error, onSubmit }: UpholdFormProps): ReactElement {
  const { t } = useTranslation('reports');
  const { targetType, subject, reports } = reportCase;
  const isPerson = targetType === 'person';
  const [reason, setReason] = useState(countReportReasons(reports)[0]?.reason ?? 'other');
  const [isSuspension, setIsSuspension] = useState(isPerson);
  const removalLabel = t(isSuspension ? 'decision.removeAndSuspend' : 'decision.remove');
  return (
    <>
      <ReasonPicker value={reason} onChange={setReason} />
      {isPerson ? (
        <Text variant="supporting">{t('decision.suspendEffect')}</Text>
      ) : (
        <ListGroup>
          <SwitchRow
            title={t('decision.alsoSuspend', { name: subject.name })}
            subtitle={t('decision.suspendEffect')}
            isOn={isSuspension}
            onChange={setIsSuspension}
          />
        </ListGroup>
      )}
      <SheetFooter>
        <FailureBanner error={error} />
        <Button
          variant="danger"
          label={isPerson ? t('decision.suspend') : removalLabel}
          onPress={() => onSubmit({ action: isSuspension ? 'suspend' : 'remove', reason })}
        />
      </SheetFooter>
    </>
  );
}
