import {
  coachApplicationSchema,
  coachPlanInputSchema,
  coachStatusSchema,
  restrictionSchema,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

import { addQueryFields, getCoaches } from '../../functions/src/coaches/coachDocument';
import type { ServerContext } from '../../functions/src/context';
import { ensureAccount } from './accounts';
import { TEST_LOGINS } from './testLogins';

const { title, weeks, priceUsd, description } = coachPlanInputSchema.shape;
const sampleCoachSchema = coachApplicationSchema.extend({
  id: z.string(),
  status: coachStatusSchema.default('approved'),
  specialties: z.array(restrictionSchema).default([]),
  rating: z.tuple([z.number(), z.int()]).default([0, 0]),
  plans: z.array(z.tuple([title, weeks, priceUsd, description])),
});

export const FIRST_PLAN_ID = 'plan-0';

/** The coach test login is the first coach of the sample file. */
export function getSampleCoachUid(id: string): string {
  return id === 'priya' ? TEST_LOGINS.coach.uid : `demo-coach-${id}`;
}

export async function seedCoaches({ firestore, auth, services }: ServerContext): Promise<void> {
  const text = readFileSync(path.join(__dirname, 'sampleCoaches.yaml'), 'utf8');
  const samples = z.array(sampleCoachSchema).parse(parse(text));
  await Promise.all(
    samples.map(async ({ id, rating: [rating, ratingCount], plans, ...fields }) => {
      const uid = getSampleCoachUid(id);
      const reference = getCoaches(firestore).doc(uid);
      if ((await reference.get()).exists) return;
      const isApproved = fields.status === 'approved';
      await ensureAccount(auth, {
        uid,
        email: `${id}@example.com`,
        role: isApproved ? 'coach' : 'member',
      });
      await reference.set(
        addQueryFields({
          ...fields,
          userId: uid,
          statusChangedAt: services.clock.now() - (1 + ratingCount) * millisecondsInDay,
          ratingSum: Math.round(rating * ratingCount),
          ratingCount,
          plans: plans.map(([title, weeks, priceUsd, description], index) => ({
            id: `plan-${index}`,
            title,
            weeks,
            priceUsd,
            description,
            active: true,
            replacedAtByProductId: {},
          })),
        }),
      );
    }),
  );
}
