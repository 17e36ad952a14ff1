import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { CoachingFailureBanner } from '@/components/coaching';

interface SubmitFooterProps {
  label: string;
  onSubmit: () => Promise<void>;
  /** The invalid field of a long form can be out of view. */
  hasFieldErrors: boolean;
  error: unknown;
}

export function SubmitFooter({
  label,
  onSubmit,
  hasFieldErrors,
  error,
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  return (
    <>
      <CoachingFailureBanner error={error} />
      {hasFieldErrors && (
        <Text variant="supporting" color="danger" align="center">
          {t('fields.checkForm')}
        </Text>
      )}
      <Button label={label} onPress={onSubmit} />
    </>
  );
}
