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

/** Returns the words for an uncooked food, so that "raw oats" finds "Oats, dry". */
function getStateKeywords(name: string, sr28Description: string): string | undefined {
  if (/, (dry|uncooked)$/.test(name)) return 'raw uncooked dry dried';
  return /\braw\b/.test(sr28Description) ? 'raw uncooked fresh' : undefined;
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
    keywords: getStateKeywords(name, getSr28Food(sr28).description),
    ndbNumber: sr28,
  }));
}
