import type { Food, FoodServing } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodRow } from '@/components/food';

import { AddButton } from './AddButton';

export interface ServingActions {
  /** Opens the amount editor. */
  onOpen: (serving: FoodServing) => void;
  /** Adds the serving to the draft as it is. */
  onAdd: (serving: FoodServing) => void;
  isAdded: (food: Food) => boolean;
}

interface AddableFoodRowProps {
  serving: FoodServing;
  actions: ServingActions;
  origin?: string | null;
  synonym?: string;
}

export function AddableFoodRow({
  serving,
  actions,
  ...rowProps
}: AddableFoodRowProps): ReactElement {
  const { t } = useTranslation('addFood');
  const { name } = serving.food;
  return (
    <FoodRow
      {...serving}
      {...rowProps}
      onPress={() => actions.onOpen(serving)}
      trailing={
        <AddButton
          label={t('draft.addFood', { name })}
          doneLabel={t('draft.added', { name })}
          isDone={actions.isAdded(serving.food)}
          onPress={() => actions.onAdd(serving)}
        />
      }
    />
  );
}
