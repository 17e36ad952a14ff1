import type { FoodServing } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { FoodRow } from '@/components/food';

export interface ServingHandlers {
  /** Opens the amount editor. */
  onOpen: (serving: FoodServing) => void;
  /** Adds the serving to the draft as it is. */
  onAdd: (serving: FoodServing) => void;
}

interface AddableFoodRowProps extends ServingHandlers {
  serving: FoodServing;
  origin?: string | null;
}

export const AddableFoodRow = memo(function AddableFoodRow({
  serving,
  origin,
  onOpen,
  onAdd,
}: AddableFoodRowProps): ReactElement {
  const { t } = useTranslation('addFood');
  return (
    <FoodRow
      {...serving}
      origin={origin}
      onPress={() => onOpen(serving)}
      trailing={
        <IconButton
          variant="tinted"
          icon={Plus}
          label={t('draft.addFood', { name: serving.food.name })}
          onPress={() => onAdd(serving)}
        />
      }
    />
  );
});
