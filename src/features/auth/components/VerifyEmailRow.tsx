import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

/** The Settings row of a member who postponed the confirmation. */
export function VerifyEmailRow(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { data: status } = useGetAccountStatusQuery();
  if (status?.isEmailVerified !== false) return null;
  return (
    <ListRow
      icon={MailCheck}
      tone="warning"
      title={t('verify.rowTitle')}
      subtitle={t('verify.rowSubtitle')}
      onPress={() => navigation.navigate('VerifyEmail')}
    />
  );
}
