import { exportCursorSchema, exportSectionSchema, startExportRequestSchema } from '@sorrel/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { requestAccountDeletion } from '../deletion/accountDeletion';
import { READER_BY_SECTION } from '../export/exportSections';
import { readExportSummary } from '../export/exportSummary';
import { ApiError } from '../shared/ApiError';
import { enforceMemberRateLimit, type RateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure } from '../trpc';

const MAX_SIGN_IN_AGE_MS = 5 * millisecondsInMinute;
const EXPORT_LIMIT: RateLimit = { name: 'export', maxCount: 10, windowMs: millisecondsInHour };

export const accountRouter = createRouter({
  startExport: memberProcedure.input(startExportRequestSchema).mutation(async ({ ctx }) => {
    await enforceMemberRateLimit(ctx, ctx.caller.uid, EXPORT_LIMIT);
    return readExportSummary(ctx, ctx.caller.uid);
  }),

  getExportPage: memberProcedure
    .input(z.object({ section: exportSectionSchema, cursor: exportCursorSchema }))
    .query(({ ctx, input }) => READER_BY_SECTION[input.section](ctx, ctx.caller.uid, input.cursor)),

  delete: memberProcedure.mutation(async ({ ctx }) => {
    const signInAgeMs = ctx.services.clock.now() - ctx.caller.signedInAt;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new ApiError(
        'FORBIDDEN',
        'recent_sign_in_required',
        `sign-in must be at most ${MAX_SIGN_IN_AGE_MS} ms old, received ${signInAgeMs}`,
      );
    }
    await requestAccountDeletion(ctx, ctx.caller.uid);
  }),
});
