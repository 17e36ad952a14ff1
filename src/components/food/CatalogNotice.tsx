import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogAvailability } from '@/store/catalog';

import { Text } from '../base/Text';
import { Card } from '../content/Card';
import { Banner } from '../feedback/Banner';
import { ProgressBar } from '../indicators/ProgressBar';

/** Explains why search covers only the member's own foods. */
export function CatalogNotice({
  status,
  progress,
  retryDownload,
}: CatalogAvailability): ReactElement | null {
  const { t } = useTranslation(['foodPicker', 'common']);
  if (status === 'loading' || status === 'ready') return null;
  if (status === 'downloading') {
    return (
      <Card>
        <Text variant="rowTitle">{t('catalog.downloadingTitle')}</Text>
        <ProgressBar progress={progress} label={t('catalog.downloadingTitle')} />
        <Text variant="supporting">{t('catalog.downloadingMessage')}</Text>
      </Card>
    );
  }
  return (
    <Banner
      icon={status === 'offline' ? CloudOff : CloudAlert}
      title={t(`catalog.${status}Title`)}
      message={t(`catalog.${status}Message`)}
      action={
        status === 'failed'
          ? { label: t('common:actions.retry'), onPress: retryDownload }
          : undefined
      }
    />
  );
}
