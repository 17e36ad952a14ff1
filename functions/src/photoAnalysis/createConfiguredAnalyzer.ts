import { photoRecipientSchema } from '@sorrel/domain';
import { z } from 'zod';

import { createOpenAiAnalyzer } from './createOpenAiAnalyzer';
import type { MealPhotoAnalyzer } from './MealPhotoAnalyzer';

const settingsSchema = z.object({
  PHOTO_ANALYSIS_URL: z.url({ protocol: /^https?$/ }),
  PHOTO_ANALYSIS_MODEL: z.string().min(1),
  PHOTO_ANALYSIS_API_KEY: z.string().min(1).optional(),
  PHOTO_ANALYSIS_RECIPIENT: photoRecipientSchema.optional(),
});

/** Returns `undefined` without `PHOTO_ANALYSIS_URL`, and throws if the other settings are invalid. */
export function createConfiguredAnalyzer(
  variables: Record<string, unknown>,
): MealPhotoAnalyzer | undefined {
  if (!variables.PHOTO_ANALYSIS_URL) return undefined;
  const { data: settings, error } = settingsSchema.safeParse(variables);
  if (error) throw new Error(`invalid photo analysis configuration:\n${z.prettifyError(error)}`);
  return createOpenAiAnalyzer({
    baseUrl: settings.PHOTO_ANALYSIS_URL,
    model: settings.PHOTO_ANALYSIS_MODEL,
    apiKey: settings.PHOTO_ANALYSIS_API_KEY,
    recipient: settings.PHOTO_ANALYSIS_RECIPIENT ?? new URL(settings.PHOTO_ANALYSIS_URL).hostname,
  });
}
