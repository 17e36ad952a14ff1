import { normalizeBarcode } from '@sorrel/domain';
import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playImpactHaptic } from '@/components';

import { CameraProblem } from '../camera/CameraProblem';
import { MediaCaption } from '../camera/MediaCaption';
import { useCameraAccess } from '../camera/useCameraAccess';
import { Viewfinder } from '../camera/Viewfinder';
import type { Barcode } from './useBarcodeLookup';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface BarcodeScannerProps {
  isLookingUp: boolean;
  /** Turns the camera off, while a form covers it. */
  isPaused: boolean;
  /** Called once while the same barcode stays in view. */
  onScan: (barcode: Barcode) => void;
}

export function BarcodeScanner({
  isLookingUp,
  isPaused,
  onScan,
}: BarcodeScannerProps): ReactElement {
  const { t } = useTranslation('capture');
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const lastGtinRef = useRef<string>(null);

  function handleScan({ data, type }: BarcodeScanningResult): void {
    const gtin = normalizeBarcode(data, type);
    if (isLookingUp || gtin === null || gtin === lastGtinRef.current) return;
    lastGtinRef.current = gtin;
    playImpactHaptic();
    // Eight digits can mean another product once they are in a form, without their type.
    onScan({ gtin, digits: normalizeBarcode(data) === gtin ? data : gtin });
  }

  if (access === 'denied' || hasFailed) {
    return (
      <CameraProblem
        isDenied={access === 'denied'}
        deniedMessage={t('barcode.deniedMessage')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <Viewfinder
      isCameraOn={access === 'granted' && !isPaused}
      cameraProps={{
        barcodeScannerSettings: SCANNER_SETTINGS,
        onBarcodeScanned: handleScan,
        onMountError: () => setHasFailed(true),
      }}
      style={styles.viewfinder}
    >
      <MediaCaption
        isBusy={isLookingUp}
        text={t(isLookingUp ? 'barcode.lookingUp' : 'barcode.guidance')}
      />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({ viewfinder: { height: 280 } });
