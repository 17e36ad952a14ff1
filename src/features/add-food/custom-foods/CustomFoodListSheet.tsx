import { compareText, type Food, type FoodServing } from '@sorrel/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Sheet } from '@/components';
import { FoodRow } from '@/components/food';
import type { MemberFoods } from '@/store/foods';

import { CardList } from '../components/CardList';
import { CustomFoodSheet } from './CustomFoodSheet';

interface CustomFoodListSheetProps {
  isOpen: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  memberFoods: MemberFoods;
  onSelect: (serving: FoodServing) => void;
}

export function CustomFoodListSheet({
  isOpen,
  onClose,
  memberFoods,
  onSelect,
}: CustomFoodListSheetProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [editor, setEditor] = useState<{ food?: Food } | null>(null);
  const foods = [...memberFoods.customFoods].sort((left, right) =>
    compareText(left.name, right.name),
  );

  function renderFood(food: Food): ReactElement {
    const serving = { food, amount: memberFoods.getUsualAmount(food) };
    return (
      <FoodRow
        {...serving}
        origin={food.brand ?? null}
        onPress={() => {
          onClose();
          onSelect(serving);
        }}
        trailing={
          <IconButton
            icon={Pencil}
            label={t('custom.edit', { name: food.name })}
            onPress={() => setEditor({ food })}
          />
        }
      />
    );
  }

  return (
    <>
      <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('custom.listTitle')}>
        <CardList
          sections={[{ items: foods }]}
          renderItem={renderFood}
          emptyState={
            <EmptyState
              illustration="jar"
              title={t('custom.listEmpty')}
              action={{ label: t('custom.create'), onPress: () => setEditor({}) }}
            />
          }
        />
      </Sheet>
      <CustomFoodSheet
        isOpen={editor !== null}
        onClose={() => setEditor(null)}
        food={editor?.food}
      />
    </>
  );
}
