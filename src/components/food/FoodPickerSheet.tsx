import type { FoodServing } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useMemberFoods } from '@/store/foods';

import { ListGroup } from '../content/ListGroup';
import { EmptyState } from '../feedback/EmptyState';
import { SkeletonList } from '../feedback/Skeleton';
import { Sheet } from '../overlays/Sheet';
import { AmountSheet } from './AmountSheet';
import { FoodRow } from './FoodRow';
import { FoodSearchPane, type FoodSearchResult } from './FoodSearchPane';

const MAX_ROW_COUNT = 20;

interface FoodPickerProps {
  initialQuery?: string;
  /** Leaves out foods whose weight is unknown, such as most restaurant items. */
  isWeightRequired?: boolean;
  confirmLabel: string;
  onPick: (serving: FoodServing) => void;
}

interface FoodPickerSheetProps extends FoodPickerProps {
  isOpen: boolean;
  /** Also called before `onPick`. */
  onClose: () => void;
  title: string;
}

function FoodPicker({
  initialQuery,
  isWeightRequired = false,
  confirmLabel,
  onPick,
}: FoodPickerProps): ReactElement {
  const { t } = useTranslation('foodPicker');
  const [selection, setSelection] = useState<FoodServing | null>(null);
  const { searchableFoods, getUsualAmount } = useMemberFoods();

  function renderResult({ query, foods, status }: FoodSearchResult): ReactElement {
    const servings = (query ? foods : searchableFoods)
      .filter((food) => !isWeightRequired || food.servingG !== undefined)
      .slice(0, MAX_ROW_COUNT)
      .map((food) => ({ food, amount: getUsualAmount(food) }));
    const isEmpty = servings.length === 0;
    return (
      <>
        {isEmpty && status === 'loading' && <SkeletonList />}
        {isEmpty && status === 'ready' && (
          <EmptyState
            illustration="carrot"
            title={query ? t('noResultsTitle', { query }) : t('promptTitle')}
            message={t(query ? 'noResultsMessage' : 'promptMessage')}
          />
        )}
        {!isEmpty && (
          <ListGroup title={query ? undefined : t('ownFoods')}>
            {servings.map((serving) => (
              <FoodRow
                key={serving.food.id}
                {...serving}
                onPress={() => {
                  Keyboard.dismiss();
                  setSelection(serving);
                }}
              />
            ))}
          </ListGroup>
        )}
      </>
    );
  }

  return (
    <>
      <FoodSearchPane
        label={t('searchLabel')}
        initialQuery={initialQuery}
        memberFoods={searchableFoods}
        renderResult={renderResult}
      />
      <AmountSheet
        item={selection}
        onClose={() => setSelection(null)}
        confirmLabel={confirmLabel}
        onConfirm={(amount) => selection && onPick({ food: selection.food, amount })}
      />
    </>
  );
}

/** Chooses a food by search, then its amount. */
export function FoodPickerSheet({
  isOpen,
  onClose,
  title,
  onPick,
  ...pickerProps
}: FoodPickerSheetProps): ReactElement {
  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={title}>
      <FoodPicker
        onPick={(serving) => {
          onClose();
          onPick(serving);
        }}
        {...pickerProps}
      />
    </Sheet>
  );
}
