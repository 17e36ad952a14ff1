import { foodAmountSchema, foodSchema, localDateSchema, mealSlotSchema } from '@sorrel/domain';
import { z } from 'zod';

import type { ApiFailure } from '@/services/api/apiFailure';

/** Keeps the list, with every estimate, within the size limit of a device state. */
export const MAX_PENDING_PHOTO_COUNT = 15;

const photoProblemSchema = z.enum([
  'offline',
  'consent_required',
  'not_food',
  'timeout',
  'malformed_reply',
  'not_configured',
  'daily_limit',
  'photo_too_large',
  'photo_invalid',
  'unavailable',
]);
export type PhotoProblem = z.infer<typeof photoProblemSchema>;

const photoItemSchema = z.object({
  id: z.string(),
  food: foodSchema,
  amount: foodAmountSchema,
  aiConfidence: z.number().optional(),
  /** True from a low-confidence estimate until the member changes the item. */
  isFlagged: z.boolean().optional(),
});
export type PhotoItem = z.infer<typeof photoItemSchema>;

/** A meal photo that the member has not confirmed. It is not in the diary and never syncs. */
export const pendingPhotoSchema = z.object({
  fileName: z.string(),
  date: localDateSchema,
  slot: mealSlotSchema,
  capturedAt: z.number(),
  status: z.enum(['queued', 'ready', ...photoProblemSchema.options]),
  items: z.array(photoItemSchema),
  /** Absent when the member entered the items. */
  estimateKind: z.enum(['photo', 'sample']).optional(),
});
export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;

export type PhotoStage = 'analyzing' | 'ready' | PhotoProblem;

export interface AnalysisConditions {
  isOnline: boolean;
  isConfigured: boolean;
  hasConsent: boolean;
}

/** Returns what the member is told about a photo, which for a queued one is what it waits for. */
export function getPhotoStage(
  { status }: Pick<PendingPhoto, 'status'>,
  conditions: AnalysisConditions,
): PhotoStage {
  if (status !== 'queued') return status;
  if (!conditions.isConfigured) return 'not_configured';
  if (!conditions.isOnline) return 'offline';
  return conditions.hasConsent ? 'analyzing' : 'consent_required';
}

export function toPhotoProblem({ kind, code, reason }: ApiFailure): PhotoProblem {
  if (kind === 'offline') return 'offline';
  if (code === 'PAYLOAD_TOO_LARGE') return 'photo_too_large';
  return photoProblemSchema.catch('unavailable').parse(reason);
}
