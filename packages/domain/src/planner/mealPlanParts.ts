import { addLocalDays, DAYS_PER_WEEK } from '../dates';
import { MEAL_SLOTS, type MealSlot } from '../diet';
import { createFieldParts, type DataPart, type PartLayout } from '../merge';
import { findMeal, removeMeal, setMeal } from './editMealPlan';
import type { MealPosition } from './meal';
import { createMealPlan, type MealPlan, mealPlanSchema } from './mealPlan';

function createMealPart(dayIndex: number, slot: MealSlot): DataPart<MealPlan> {
  const getPosition = ({ date }: MealPlan): MealPosition => ({
    date: addLocalDays(date, dayIndex),
    slot,
  });
  return {
    name: `${slot}${dayIndex}`,
    read: (plan) => findMeal(plan, getPosition(plan)),
    copy(source, target) {
      const meal = findMeal(source, getPosition(source));
      return meal ? setMeal(target, meal) : removeMeal(target, getPosition(target));
    },
  };
}

const settingFields = mealPlanSchema.keyof().exclude(['meals', 'recipes']).options;

export const mealPlanLayout: PartLayout<MealPlan> = {
  parts: [
    ...createFieldParts<MealPlan>(settingFields, {}),
    ...Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      MEAL_SLOTS.map((slot) => createMealPart(dayIndex, slot)),
    ).flat(),
  ],
  createUneditedData: ({ date }) => createMealPlan(date),
};
