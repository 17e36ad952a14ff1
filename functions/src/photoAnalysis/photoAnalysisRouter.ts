import {
  CUISINES,
  cuisineSchema,
  MAX_DAILY_PHOTO_ANALYSES,
  MAX_PHOTO_UPLOAD_BYTES,
  photoRecipientSchema,
} from '@sorrel/domain';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { enforceMemberRateLimit, type RateLimit, refundMemberRateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure } from '../trpc';
import { estimateMeal } from './estimateMeal';
import { AnalyzerError, type MealPhotoAnalyzer } from './MealPhotoAnalyzer';

const DAILY_LIMIT: RateLimit = {
  name: 'photoAnalysis',
  maxCount: MAX_DAILY_PHOTO_ANALYSES,
  windowMs: millisecondsInDay,
  reason: 'daily_limit',
};
/** Never refunded, because a failed request can still cost the operator money. */
const ATTEMPT_LIMIT: RateLimit = {
  name: 'photoAnalysisAttempt',
  maxCount: 2 * MAX_DAILY_PHOTO_ANALYSES,
  windowMs: millisecondsInHour,
};

const analyzeInputSchema = z.object({
  /** The size is checked after decoding, to give the refusal its own reason. */
  photo: z.base64(),
  cuisines: z.array(cuisineSchema).max(CUISINES.length),
  /** The recipient that the member agreed to. */
  consentedRecipient: photoRecipientSchema,
});

function getConsentedAnalyzer(
  { services: { photoAnalyzer } }: ServerContext,
  consentedRecipient: string,
): MealPhotoAnalyzer {
  if (!photoAnalyzer) {
    throw new ApiError('PRECONDITION_FAILED', 'not_configured', 'PHOTO_ANALYSIS_URL is not set');
  }
  if (consentedRecipient !== photoAnalyzer.recipient) {
    const message = `consentedRecipient must be "${photoAnalyzer.recipient}"`;
    throw new ApiError('PRECONDITION_FAILED', 'consent_required', message);
  }
  return photoAnalyzer;
}

function decodePhoto(base64: string): Buffer {
  const image = Buffer.from(base64, 'base64');
  if (image.length > MAX_PHOTO_UPLOAD_BYTES) {
    const message = `photo must be at most ${MAX_PHOTO_UPLOAD_BYTES} bytes, received ${image.length}`;
    throw new ApiError('BAD_REQUEST', 'photo_too_large', message);
  }
  return image;
}

export const photoAnalysisRouter = createRouter({
  /** Stores neither the photo nor the result. */
  analyze: memberProcedure.input(analyzeInputSchema).mutation(async ({ ctx, input }) => {
    const analyzer = getConsentedAnalyzer(ctx, input.consentedRecipient);
    const image = decodePhoto(input.photo);
    await enforceMemberRateLimit(ctx, ctx.caller.uid, ATTEMPT_LIMIT);
    // Counted before the analysis, so that concurrent requests cannot pass the limit.
    await enforceMemberRateLimit(ctx, ctx.caller.uid, DAILY_LIMIT);
    try {
      const { catalog } = ctx.services;
      const items = await estimateMeal({ analyzer, catalog }, image, input.cuisines);
      return { items, isSample: analyzer.isSample ?? false };
    } catch (error) {
      if (error instanceof AnalyzerError) logger.warn(`photo analysis failed: ${error.message}`);
      await refundMemberRateLimit(ctx, ctx.caller.uid, DAILY_LIMIT);
      throw error;
    }
  }),
});

/** Served by `api`, so that asking does not start an instance of `photoAnalysis`. */
export const photoConsentRouter = createRouter({
  /** `recipient` is `null` when the deployment has no analyzer. */
  getRecipient: memberProcedure.query(({ ctx }) => ({
    recipient: ctx.services.photoAnalyzer?.recipient ?? null,
  })),
});
