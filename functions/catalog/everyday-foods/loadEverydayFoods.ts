import { REFERENCE_GRAMS } from '@sorrel/domain';
import { z } from 'zod';

import { contentEntrySchema, type ContentFood, mergeByPopularity } from '../contentFood';
import { readYamlDirectory } from '../readYamlDirectory';
import { getSr28Food } from '../sources/sr28';

const fileSchema = z.array(contentEntrySchema.extend({ sr28: z.string().regex(/^\d{5}$/) }));

interface EverydayFood extends ContentFood {
  /** The SR28 row that supplies the nutrients. */
  ndbNumber: string;
}

/** Returns the foods of every YAML file in this directory, the most commonly eaten first. */
export function loadEverydayFoods(): EverydayFood[] {
  const entries = mergeByPopularity(readYamlDirectory(__dirname, fileSchema));
  return entries.map(({ id, name, sr28, synonyms, portions, illustration }) => ({
    food: {
      id: `everyday:${id}`,
      name,
      source: 'generic',
      nutrients: getSr28Food(sr28).nutrientsPer100G,
      servingG: REFERENCE_GRAMS,
      portions,
      illustration,
    },
    synonyms,
    keywords: /\braw\b/.test(getSr28Food(sr28).description) ? 'raw fresh' : undefined,
    ndbNumber: sr28,
  }));
}
