import {
  calculateRankScore,
  type CoachApplication,
  type CoachPlan,
  type CoachStatus,
  findLowestPricedPlan,
  listDirectoryKeys,
} from '@sorrel/domain';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

const LAST_CODE_POINT = '\u{10FFFF}';

export interface StoredCoachPlan extends CoachPlan {
  /** When each earlier product stopped being sold. Its buyers keep renewing at their price. */
  replacedAtByProductId: Record<string, number>;
}

/** An application, which approval turns into a coach. The document id is the account's uid. */
export interface CoachDocument extends CoachApplication {
  userId: string;
  status: CoachStatus;
  statusChangedAt: number;
  /** Why a moderator declined the application or suspended the coach. */
  decisionReason?: string;
  photoId?: string;
  plans: StoredCoachPlan[];
  ratingSum: number;
  ratingCount: number;
}

export function getCoaches(firestore: Firestore): CollectionReference<CoachDocument> {
  return firestore.collection('coaches') as CollectionReference<CoachDocument>;
}

function toSearchName(name: string): string {
  return name.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Narrows `coaches` to names that start with `namePrefix`, ignoring case and accents. */
export function queryByNamePrefix(
  coaches: Query<CoachDocument>,
  namePrefix: string,
): Query<CoachDocument> {
  const prefix = toSearchName(namePrefix);
  return coaches
    .orderBy('searchName')
    .startAt(prefix)
    .endAt(prefix + LAST_CODE_POINT);
}

/** Adds the fields that queries filter and sort by. Every write of a coach passes through here. */
export function addQueryFields(coach: CoachDocument): CoachDocument {
  const lowestPricedPlan = findLowestPricedPlan(coach.plans);
  const isListed = coach.status === 'approved' && lowestPricedPlan !== undefined;
  const queryFields = {
    directoryKeys: isListed ? listDirectoryKeys(coach, lowestPricedPlan.priceUsd) : [],
    rankScore: calculateRankScore(coach.ratingSum, coach.ratingCount),
    searchName: toSearchName(coach.name),
  };
  return { ...coach, ...queryFields };
}

export async function readCoach(
  firestore: Firestore,
  coachId: string,
  transaction?: Transaction,
): Promise<CoachDocument> {
  const reference = getCoaches(firestore).doc(coachId);
  const coach = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!coach) throw new ApiError('NOT_FOUND', 'coach_unavailable', `no coach has id ${coachId}`);
  return coach;
}

export function assertCoachApproved({ userId, status }: CoachDocument): void {
  if (status === 'approved') return;
  throw new ApiError('NOT_FOUND', 'coach_unavailable', `coach ${userId} is not approved`);
}

export async function readCoachesById(
  firestore: Firestore,
  coachIds: readonly string[],
): Promise<Map<string, CoachDocument>> {
  const references = [...new Set(coachIds)].map((id) => getCoaches(firestore).doc(id));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return new Map(
    snapshots.filter(({ exists }) => exists).map((item) => [item.id, item.data() as CoachDocument]),
  );
}

/** Applies `getChanges` in a transaction and returns the coach as saved. */
export function updateCoach(
  firestore: Firestore,
  coachId: string,
  getChanges: (coach: CoachDocument, transaction: Transaction) => Partial<CoachDocument>,
): Promise<CoachDocument> {
  return firestore.runTransaction(async (transaction) => {
    const coach = await readCoach(firestore, coachId, transaction);
    const updatedCoach = addQueryFields({ ...coach, ...getChanges(coach, transaction) });
    transaction.set(getCoaches(firestore).doc(coachId), updatedCoach);
    return updatedCoach;
  });
}

export function getCoachPlan(coach: CoachDocument, planId: string): StoredCoachPlan {
  const plan = coach.plans.find(({ id }) => id === planId);
  if (!plan) {
    throw new ApiError('NOT_FOUND', 'plan_unavailable', `coach has no plan with id ${planId}`);
  }
  return plan;
}
