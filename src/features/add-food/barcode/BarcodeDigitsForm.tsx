import { MAX_BARCODE_TEXT_LENGTH, normalizeBarcode } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Column, TextField } from '@/components';

import type { Barcode } from './useBarcodeLookup';

interface BarcodeDigitsFormProps {
  onSubmit: (barcode: Barcode) => Promise<void>;
  onFocus: () => void;
}

export function BarcodeDigitsForm({ onSubmit, onFocus }: BarcodeDigitsFormProps): ReactElement {
  const { t } = useTranslation('capture');
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  async function submitDigits(): Promise<void> {
    const gtin = normalizeBarcode(text);
    setHasError(gtin === null);
    if (gtin === null) return;
    Keyboard.dismiss();
    await onSubmit({ gtin, digits: text.trim() });
  }

  return (
    <Column>
      <TextField
        label={t('barcode.digits')}
        placeholder={t('barcode.digitsPlaceholder')}
        error={hasError ? t('barcode.digitsError') : undefined}
        inputMode="numeric"
        maxLength={MAX_BARCODE_TEXT_LENGTH}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setHasError(false);
        }}
        onFocus={onFocus}
        onSubmitEditing={() => void submitDigits()}
      />
      {text !== '' && (
        <Button variant="tinted" label={t('barcode.lookUp')} onPress={submitDigits} />
      )}
    </Column>
  );
}
