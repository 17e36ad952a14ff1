import { useNavigation } from '@react-navigation/native';
import type { ModerationStatus } from '@sorrel/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

export function ModerationBanner({ status }: { status: ModerationStatus }): ReactElement | null {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  if (status === 'clear') return null;
  return (
    <Banner
      tone={status === 'removed' ? 'danger' : 'warning'}
      icon={EyeOff}
      title={t(`status.${status}.label`)}
      message={t(`status.${status}.message`)}
      action={{
        label: t('status.readRules'),
        onPress: () => navigation.navigate('LegalDocument', { documentId: 'terms' }),
      }}
    />
  );
}
