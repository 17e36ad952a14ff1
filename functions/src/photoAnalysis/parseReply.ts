import {
  type EstimatedItem,
  estimatedItemSchema,
  FOOD_GRAMS_LIMITS,
  MAX_PHOTO_ITEM_COUNT,
} from '@sorrel/domain';
import { z } from 'zod';

import { AnalyzerError } from './MealPhotoAnalyzer';

/** A server without structured output lets the model wrap its JSON in a Markdown block. */
const CODE_FENCE = /^```(?:json)?|```$/g;

const contentSchema = z
  .string()
  .transform((content, context): unknown => {
    try {
      return JSON.parse(content.trim().replace(CODE_FENCE, ''));
    } catch {
      context.addIssue('content is not JSON');
      return z.NEVER;
    }
  })
  .pipe(z.object({ items: z.array(estimatedItemSchema).max(MAX_PHOTO_ITEM_COUNT) }));

const choiceSchema = z.object({
  finish_reason: z
    .string()
    .refine((reason) => reason !== 'length')
    .nullish(),
  message: z.object({ content: contentSchema }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Returns the items of a chat completion, without those too light to log, such as salt. */
export function parseReply(completion: unknown): EstimatedItem[] {
  const result = completionSchema.safeParse(completion);
  if (!result.success) {
    const paths = result.error.issues.map((issue) => issue.path.join('.'));
    throw new AnalyzerError('malformed_reply', `completion is invalid at: ${paths.join(', ')}`);
  }
  const { items } = result.data.choices[0].message.content;
  return items.filter(({ grams }) => grams >= FOOD_GRAMS_LIMITS.min);
}
