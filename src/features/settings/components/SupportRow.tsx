import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow, useToast } from '@/components';
import { useServices } from '@/services/ServicesContext';

export function SupportRow(): ReactElement {
  const { t } = useTranslation('account');
  const { supportEmail } = useServices();
  const showToast = useToast();

  function composeMail(): void {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast({ message: t('support.noMailApp', { email: supportEmail }) }),
    );
  }

  return (
    <ListRow
      icon={LifeBuoy}
      tone="neutral"
      title={t('support.title')}
      subtitle={supportEmail}
      onPress={composeMail}
    />
  );
}
