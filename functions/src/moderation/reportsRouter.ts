import { reportFieldsSchema, type ReportTarget } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { uidSchema } from '../account/otherAccount';
import { documentIdSchema } from '../shared/documentId';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { createRouter, verifiedProcedure } from '../trpc';
import { fileReport } from './fileReport';

const REPORT_RATE_LIMIT = { name: 'report', maxCount: 30, windowMs: millisecondsInDay };

const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['recipe', 'comment', 'person']), id: uidSchema }),
  z.object({ type: z.literal('message'), id: documentIdSchema, threadId: documentIdSchema }),
]) satisfies z.ZodType<ReportTarget>;

export const reportsRouter = createRouter({
  create: verifiedProcedure
    .input(reportFieldsSchema.extend({ target: reportTargetSchema }))
    .mutation(async ({ ctx, input: { target, ...fields } }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, REPORT_RATE_LIMIT);
      await fileReport(ctx, ctx.caller.uid, target, fields);
    }),
});
