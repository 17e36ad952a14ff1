import { type Food, illustrationIdSchema, MAX_PORTION_COUNT, portionSchema } from '@sorrel/domain';
import { z } from 'zod';

/** A food of the project's own content: an everyday food or a dish. Nutrients are per 100 g. */
export interface ContentFood {
  food: Food;
  synonyms: string[];
  /** Words that a query may add to the name or a synonym. */
  keywords?: string;
}

/** The YAML fields that everyday foods and dishes have in common. */
export const contentEntrySchema = z.strictObject({
  /** Diary entries and favourites store this value, so it must not change when `name` does. */
  id: z.string().regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
  name: z.string().min(1),
  synonyms: z.array(z.string().min(1)).default([]),
  /** Edible grams by label, the default first. */
  portions: z
    .record(z.string(), z.number())
    .transform((gramsByLabel) =>
      Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams })),
    )
    .pipe(z.array(portionSchema).min(1).max(MAX_PORTION_COUNT)),
  illustration: illustrationIdSchema,
});

/**
 * Merges lists that are each sorted by popularity, ordering by relative index, so that the first
 * items of every list precede the last items of any list.
 */
export function mergeByPopularity<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, rank: (index + 1) / list.length })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
