export const portion = {
  amount: 'Amount',
  unit: 'Unit',
  meal: 'Meal',
  measureWithWeight: '{{label}} ({{weight}})',
} as const;
