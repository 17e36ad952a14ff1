import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { safety } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import { getApiFailure } from '@/store';

import { Banner } from '../feedback/Banner';

function isKnownReason(reason: string): reason is keyof typeof safety.failures {
  return reason in safety.failures;
}

/** Explains why a post, a report, a block or a moderator's decision failed. */
export function formatSafetyFailure(error: unknown): string {
  const { kind, reason = 'unknown' } = getApiFailure(error);
  if (kind === 'offline') return i18n.t('safety:failures.offline');
  return i18n.t(`safety:failures.${isKnownReason(reason) ? reason : 'unknown'}`);
}

/** Renders nothing while `error` is undefined. */
export function SafetyFailureBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  if (error === undefined) return null;
  const action = { label: t('verifyEmail'), onPress: () => navigation.navigate('VerifyEmail') };
  return (
    <Banner
      tone="warning"
      message={formatSafetyFailure(error)}
      action={getApiFailure(error).reason === 'email_not_verified' ? action : undefined}
    />
  );
}
