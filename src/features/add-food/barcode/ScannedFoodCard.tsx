import { getDefaultAmount } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FoodTile, IconButton, ListRow, PortionEditor } from '@/components';
import type { DraftItem, MealDraft } from '@/components/food';

export function ScannedFoodCard({
  item,
  draft,
}: {
  item: DraftItem;
  draft: MealDraft;
}): ReactElement {
  const { t } = useTranslation('capture');
  const { id, food, amount } = item;
  return (
    <Column gap="xs">
      <ListRow
        leading={<FoodTile illustration={food.illustration} />}
        title={food.name}
        subtitle={food.brand}
        trailing={
          <IconButton
            icon={Trash}
            label={t('barcode.remove', { name: food.name })}
            onPress={() => draft.removeItem(id)}
          />
        }
      />
      <PortionEditor
        key={id}
        food={food}
        initialAmount={amount ?? getDefaultAmount(food)}
        onChange={(nextAmount) => draft.updateItem(id, { amount: nextAmount })}
      />
    </Column>
  );
}
