export const portion = {
  amount: 'Amount',
  unit: 'Unit',
  meal: 'Meal',
  serving: 'serving',
  measureWithWeight: '{{label}} ({{weight}})',
} as const;
