import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureBanner, Text } from '@/components';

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
      <FailureBanner error={error} />
      {hasFieldErrors && (
        <Text variant="supporting" color="danger" align="center">
          {t('fields.checkForm')}
        </Text>
      )}
      <Button label={label} onPress={onSubmit} />
    </>
  );
}
