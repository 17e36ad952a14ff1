import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/store';

import { Banner } from '../feedback/Banner';
import { formatCoachingFailure } from './formatCoaching';

/** Renders nothing while `error` is undefined. */
export function CoachingFailureBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  if (error === undefined) return null;
  const verifyAction = {
    label: t('verifyEmail'),
    onPress: () => navigation.navigate('VerifyEmail'),
  };
  return (
    <Banner
      tone="warning"
      message={formatCoachingFailure(error)}
      action={getApiFailure(error).reason === 'email_not_verified' ? verifyAction : undefined}
    />
  );
}
