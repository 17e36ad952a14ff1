import { caseDecisionSchema } from '@sorrel/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { uidSchema } from '../account/otherAccount';
import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema, readPage } from '../shared/paging';
import { createRouter, moderatorProcedure } from '../trpc';
import { type CaseDocument, getCases } from './caseDocument';
import { decideCase } from './decideCase';
import { getDecisions } from './decisionLog';
import { readEditedContent, readLoggedDecisions, toReportCase } from './moderationViews';
import { getSuspensions, reinstateAccount, type SuspensionDocument } from './suspensions';

const PAGE_SIZE = 20;
const MAX_OPEN_CASE_COUNT = 1000;

const pageInputSchema = z.object({ cursor: pageCursorSchema.optional() });
const caseInputSchema = z.object({ caseId: documentIdSchema });

function queryOpenCases(firestore: Firestore): Query {
  return getCases(firestore).where('status', '==', 'open');
}

export const moderationRouter = createRouter({
  /** The case that has waited longest comes first. */
  listCases: moderatorProcedure.input(pageInputSchema).query(async ({ ctx, input }) => {
    const { items, nextCursor } = await readPage(queryOpenCases(ctx.firestore), {
      sortField: 'openedAt',
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor: input.cursor,
    });
    return {
      items: items.map((snapshot) => toReportCase(snapshot.id, snapshot.data() as CaseDocument)),
      nextCursor,
    };
  }),

  countOpenCases: moderatorProcedure.query(async ({ ctx }) => {
    const snapshot = await queryOpenCases(ctx.firestore).limit(MAX_OPEN_CASE_COUNT).count().get();
    return snapshot.data().count;
  }),

  getCase: moderatorProcedure.input(caseInputSchema).query(async ({ ctx, input: { caseId } }) => {
    const document = (await getCases(ctx.firestore).doc(caseId).get()).data();
    if (document?.status !== 'open') {
      throw new ApiError('NOT_FOUND', 'already_decided', `no open case has id ${caseId}`);
    }
    const editedContent = await readEditedContent(ctx.firestore, document);
    return { ...toReportCase(caseId, document), editedContent };
  }),

  decide: moderatorProcedure
    .input(caseInputSchema.extend({ versionCount: z.int().min(0), decision: caseDecisionSchema }))
    .mutation(({ ctx, input }) => decideCase(ctx, ctx.caller.uid, input)),

  listSuspensions: moderatorProcedure.input(pageInputSchema).query(async ({ ctx, input }) => {
    const { items, nextCursor } = await readPage(getSuspensions(ctx.firestore), {
      sortField: 'suspendedAt',
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor: input.cursor,
    });
    return {
      items: items.map((item) => ({ id: item.id, ...(item.data() as SuspensionDocument) })),
      nextCursor,
    };
  }),

  reinstate: moderatorProcedure
    .input(z.object({ personId: uidSchema }))
    .mutation(({ ctx, input }) => reinstateAccount(ctx, ctx.caller.uid, input.personId)),

  listDecisions: moderatorProcedure.input(pageInputSchema).query(async ({ ctx, input }) => {
    const { items, nextCursor } = await readPage(getDecisions(ctx.firestore), {
      sortField: 'decidedAt',
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor: input.cursor,
    });
    return { items: await readLoggedDecisions(ctx.firestore, items), nextCursor };
  }),
});
