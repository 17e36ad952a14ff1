import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { CatalogAvailability } from '@/store/catalog';

export function isDownloadBlocked(status: CatalogAvailability['status']): boolean {
  return status === 'offline' || status === 'failed';
}

/** Explains why the starter recipes are missing; renders nothing otherwise. */
export function RecipeDownloadBanner({
  status,
  retryDownload,
}: Pick<CatalogAvailability, 'status' | 'retryDownload'>): ReactElement | null {
  const { t } = useTranslation(['recipes', 'common']);
  if (!isDownloadBlocked(status)) return null;
  return (
    <Banner
      icon={CloudDownload}
      title={t('library.downloadTitle')}
      message={t('library.downloadMessage')}
      action={{ label: t('common:actions.retry'), onPress: retryDownload }}
    />
  );
}
