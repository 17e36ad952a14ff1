import {
  aisleSchema,
  dietTagSchema,
  type Ingredient,
  type KnownIngredient,
  shoppingUnitSchema,
} from '@sorrel/domain';
import { z } from 'zod';

import { readYamlDirectory } from '../readYamlDirectory';
import { getSr28Food } from '../sources/sr28';

const NOT_BOUGHT = 'not_bought';

const entrySchema = z.strictObject({
  name: z.string().min(1),
  sr28: z.string().regex(/^\d{5}$/),
  /** The shopping unit and its edible weight in grams; absent for a food bought by weight. */
  unit: z.tuple([shoppingUnitSchema, z.number().positive()]).optional(),
  tags: z.array(dietTagSchema).default([]),
});

const fileSchema = z.partialRecord(
  z.enum([...aisleSchema.options, NOT_BOUGHT]),
  z.record(z.string().regex(/^[a-z0-9_]+$/), entrySchema),
);

/** Ingredient keys with their raw or as-bought grams, as written in dish and recipe files. */
export const ingredientGramsSchema = z.record(z.string(), z.number().positive());

export type IngredientTable = ReadonlyMap<string, KnownIngredient>;

/** Returns the ingredients of every YAML file in this directory by key. */
export function loadIngredients(): IngredientTable {
  const table = new Map<string, KnownIngredient>();
  const sections = readYamlDirectory(__dirname, fileSchema).flatMap((file) => Object.entries(file));
  for (const [aisle, entries] of sections) {
    for (const [key, { name, sr28, unit, tags }] of Object.entries(entries)) {
      if (table.has(key)) throw new Error(`ingredient key must be unique, received "${key}" twice`);
      table.set(key, {
        name,
        food: {
          id: key,
          per100G: getSr28Food(sr28).nutrientsPer100G,
          dietTags: tags,
          ...(aisle !== NOT_BOUGHT && { aisle: aisleSchema.parse(aisle) }),
          ...(unit && { unit: { name: unit[0], grams: unit[1] } }),
        },
      });
    }
  }
  return table;
}

export function resolveIngredients(
  gramsByKey: z.infer<typeof ingredientGramsSchema>,
  table: IngredientTable,
): Ingredient[] {
  return Object.entries(gramsByKey).map(([key, grams]) => {
    const entry = table.get(key);
    if (!entry) throw new Error(`ingredient key must be in the table, received "${key}"`);
    return { name: entry.name, grams, food: entry.food };
  });
}
