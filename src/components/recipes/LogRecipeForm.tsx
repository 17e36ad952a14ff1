import { convertRecipeToFood, type FoodAmount, getDefaultSlot, type Recipe } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PortionEditor, SheetFooter, SlotPicker } from '@/components';
import { useLogMeal } from '@/components/food';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';

const ONE_SERVING: FoodAmount = { unit: 'serving', quantity: 1 };

interface LogRecipeFormProps {
  recipe: Recipe;
  onDone: () => void;
}

/** Logs a snapshot of `recipe` to today's diary. */
export function LogRecipeForm({ recipe, onDone }: LogRecipeFormProps): ReactElement {
  const { t } = useTranslation(['recipes', 'plan']);
  const { clock } = useServices();
  const date = useCurrentDate();
  const logMeal = useLogMeal();
  const [slot, setSlot] = useState(() => getDefaultSlot(clock.now()));
  const [amount, setAmount] = useState<FoodAmount | null>(ONE_SERVING);
  const food = convertRecipeToFood(recipe);

  async function logRecipe(): Promise<void> {
    if (amount && (await logMeal({ date, slot, items: [{ food, amount }] }))) onDone();
  }

  return (
    <>
      <PortionEditor food={food} initialAmount={ONE_SERVING} onChange={setAmount} />
      <SlotPicker value={slot} onChange={setSlot} />
      <SheetFooter>
        <Button
          label={t('detail.logTo', { slot: t(`plan:slotNames.${slot}`) })}
          isDisabled={!amount}
          onPress={logRecipe}
        />
      </SheetFooter>
    </>
  );
}
