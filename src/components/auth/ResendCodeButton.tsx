import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@sorrel/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/services/clock/useCurrentTime';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../buttons/Button';
import { useToast } from '../overlays/ToastProvider';

interface ResendCodeButtonProps {
  /** Resolves to whether a code was sent. */
  onResend: () => Promise<boolean>;
}

/** Counts down the server's resend delay from the time that it mounts. */
export function ResendCodeButton({ onResend }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { clock } = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const elapsedMs = Math.max(0, useCurrentTime(millisecondsInSecond) - sentAt);
  const seconds = Math.ceil((SIGN_IN_CODE_RESEND_DELAY_MS - elapsedMs) / millisecondsInSecond);

  async function resendCode(): Promise<void> {
    if (!(await onResend())) return;
    setSentAt(clock.now());
    showToast({ message: t('code.resent') });
  }

  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0}
      onPress={resendCode}
    />
  );
}
