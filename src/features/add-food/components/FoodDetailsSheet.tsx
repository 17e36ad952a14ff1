import type { FoodServing } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { AmountSheet, FavoriteButton } from '@/components/food';

export interface FoodDetails {
  /** `null` closes the sheet. */
  serving: FoodServing | null;
  onClose: () => void;
  onConfirm: (serving: FoodServing) => void;
  /** Present when the food is already in the draft. */
  onRemove?: () => void;
}

/** Chooses the amount of a food for the draft, and marks it as a favourite. */
export function FoodDetailsSheet({
  serving,
  onConfirm,
  onRemove,
  ...sheetProps
}: FoodDetails & { subtitle?: string }): ReactElement {
  const { t } = useTranslation('addFood');
  return (
    <AmountSheet
      item={serving}
      confirmLabel={t(onRemove ? 'draft.update' : 'draft.add')}
      onConfirm={(amount) => serving && onConfirm({ food: serving.food, amount })}
      renderActions={(amount) => (
        <>
          {onRemove && <IconButton icon={Trash} label={t('draft.remove')} onPress={onRemove} />}
          {serving && <FavoriteButton food={serving.food} amount={amount ?? serving.amount} />}
        </>
      )}
      {...sheetProps}
    />
  );
}
