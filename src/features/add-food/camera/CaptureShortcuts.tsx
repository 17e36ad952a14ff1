import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@/components';
import type { AddFoodTabId } from '@/components/food';

export function CaptureShortcuts({
  onOpenTab,
}: {
  onOpenTab: (tabId: AddFoodTabId) => void;
}): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <Row>
      <IconButton icon={Camera} label={t('shortcuts.photo')} onPress={() => onOpenTab('photo')} />
      <IconButton
        icon={ScanBarcode}
        label={t('shortcuts.barcode')}
        onPress={() => onOpenTab('barcode')}
      />
    </Row>
  );
}
