import { fillUnknownMacros, type Food, type FoodSource } from '../foods';
import { roundToDigits } from '../units';

type OptionalNumber = number | null;

/** A catalog file holds one of these per line: half the size of a `Food`, and parsed on demand. */
type FoodRow = [
  id: string,
  name: string,
  source: FoodSource,
  nutrients: [number, number, number, number, ...OptionalNumber[]],
  servingG: OptionalNumber,
  portions: [label: string, grams: number][],
  details: Pick<Food, 'brand' | 'barcode' | 'basis' | 'illustration'>,
];

const OPTIONAL_NUTRIENT_KEYS = ['fiber', 'sugars', 'saturatedFat', 'sodiumMg'] as const;

function roundNutrient(value: number): number {
  return roundToDigits(value, 2);
}

export function encodeFoodRow(food: Food): string {
  const { brand, barcode, basis, illustration } = food;
  const nutrients = fillUnknownMacros(food.nutrients);
  const row: FoodRow = [
    food.id,
    food.name,
    food.source,
    [
      roundNutrient(nutrients.kcal),
      roundNutrient(nutrients.protein),
      roundNutrient(nutrients.fat),
      roundNutrient(nutrients.carbs),
      ...OPTIONAL_NUTRIENT_KEYS.map((key) => {
        const value = nutrients[key];
        return value === undefined ? null : roundNutrient(value);
      }),
    ],
    food.servingG ?? null,
    food.portions.map(({ label, grams }) => [label, grams]),
    { brand, barcode, basis, illustration },
  ];
  return JSON.stringify(row);
}

export function decodeFoodRow(line: string): Food {
  const [id, name, source, values, servingG, portions, details] = JSON.parse(line) as FoodRow;
  const [kcal, protein, fat, carbs, ...optionalValues] = values;
  const food: Food = {
    id,
    name,
    source,
    nutrients: { kcal, protein, fat, carbs },
    portions: portions.map(([label, grams]) => ({ label, grams })),
    ...details,
  };
  if (servingG !== null) food.servingG = servingG;
  OPTIONAL_NUTRIENT_KEYS.forEach((key, position) => {
    const value = optionalValues[position];
    if (typeof value === 'number') food.nutrients[key] = value;
  });
  return food;
}
