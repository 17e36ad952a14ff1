import type { Food } from '@sorrel/domain';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components';
import { type AddFoodTabProps, SheetScrollView } from '@/components/food';
import { useMemberFoods } from '@/store/foods';

import { CustomFoodSheet } from '../custom-foods/CustomFoodSheet';
import { DraftItemList } from '../draft/DraftItemList';
import { BarcodeDigitsForm } from './BarcodeDigitsForm';
import { BarcodeScanner } from './BarcodeScanner';
import { LookupProblemCard } from './LookupProblemCard';
import { ScannedFoodCard } from './ScannedFoodCard';
import { useBarcodeLookup } from './useBarcodeLookup';

export function BarcodeTab({ draft }: AddFoodTabProps): ReactElement {
  const { t } = useTranslation('capture');
  const { searchableFoods, getUsualAmount } = useMemberFoods();
  const [scannedItemId, setScannedItemId] = useState<string>();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  /** A product that is scanned again is reopened, not added twice. */
  function showFood(food: Food): void {
    const draftItem = draft.items.find((item) => item.food.id === food.id && item.amount);
    setScannedItemId(draftItem?.id ?? draft.addItem({ food, amount: getUsualAmount(food) }));
    setIsTyping(false);
  }

  const { state, lookUpBarcode, resetLookup } = useBarcodeLookup({
    recentFoods: searchableFoods,
    onFound: showFood,
    onMissing: () => setIsFormOpen(true),
  });
  const scannedItem = draft.items.find(({ id }) => id === scannedItemId);
  const otherItems = draft.items.filter((item) => item !== scannedItem);

  return (
    <SheetScrollView>
      {scannedItem ? (
        <>
          <ScannedFoodCard item={scannedItem} draft={draft} />
          <Button
            variant="tinted"
            icon={ScanBarcode}
            label={t('barcode.scanAnother')}
            onPress={() => setScannedItemId(undefined)}
          />
        </>
      ) : (
        <>
          {state.status !== 'idle' && state.status !== 'loading' && (
            <LookupProblemCard
              problem={state.status}
              digits={state.barcode.digits}
              onRetry={() => lookUpBarcode(state.barcode)}
              onCreateFood={() => setIsFormOpen(true)}
            />
          )}
          {/* Without the viewfinder, the field is above the keyboard on a small phone. */}
          {!isTyping && (
            <BarcodeScanner
              isLookingUp={state.status === 'loading'}
              isPaused={isFormOpen}
              onScan={(barcode) => void lookUpBarcode(barcode)}
            />
          )}
          <BarcodeDigitsForm onSubmit={lookUpBarcode} onFocus={() => setIsTyping(true)} />
          {isTyping && (
            <Button
              variant="plain"
              size="small"
              icon={ScanBarcode}
              label={t('barcode.scanInstead')}
              onPress={() => {
                Keyboard.dismiss();
                setIsTyping(false);
              }}
            />
          )}
        </>
      )}
      {otherItems.length > 0 && (
        <DraftItemList title={t('barcode.otherItems')} items={otherItems} draft={draft} />
      )}
      <CustomFoodSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        subtitle={t(
          state.status === 'missing' ? 'barcode.formSubtitle' : 'barcode.manualFormSubtitle',
        )}
        initialValues={{ barcode: state.status === 'idle' ? '' : state.barcode.digits }}
        onSaved={(food) => {
          resetLookup();
          showFood(food);
        }}
      />
    </SheetScrollView>
  );
}
