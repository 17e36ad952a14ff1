import { createFieldParts, type PartLayout } from '../merge';
import { type GroceryItem, groceryItemSchema } from './groceryItem';

export const groceryItemLayout: PartLayout<GroceryItem> = {
  parts: createFieldParts(groceryItemSchema.keyof().options, {
    amount: ['amount', 'plannedAmount'],
    isChecked: ['isChecked', 'checkedAmount'],
  }),
  createUneditedData: ({ date, name, aisle, plannedAmount }) => ({
    date,
    name,
    aisle,
    amount: plannedAmount,
    plannedAmount,
    isChecked: false,
  }),
};
