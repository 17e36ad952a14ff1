import {
  type Entitlement,
  getProductId,
  getThreadId,
  listPaidPrices,
  type PlanPrice,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { getCoachPlan, readCoach, type StoredCoachPlan } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { announceNewClient, readMemberName } from './newClient';
import { getPurchases, readPurchase } from './purchaseTransactions';
import { getSubscriptions, type SubscriptionDocument } from './subscriptionDocument';
import { applySubscriptionPeriod } from './subscriptionPeriod';

/** Covers a price change while the store's payment sheet is open or awaits approval. */
const PRICE_CHANGE_GRACE_MS = millisecondsInDay;

function createRefusal(reason: string, message: string): ApiError {
  return new ApiError('FORBIDDEN', reason, message);
}

export async function verifyEntitlement(
  { services }: ServerContext,
  signedEntitlement: string,
): Promise<Entitlement> {
  const entitlement = await services.entitlementVerifier.verify(signedEntitlement);
  if (!entitlement) throw createRefusal('entitlement_invalid', 'signature or payload is invalid');
  if (entitlement.coachId === entitlement.memberId) {
    throw createRefusal('entitlement_other_member', 'coachId must differ from memberId');
  }
  return entitlement;
}

/** Returns what the member paid, provided that the plan was sold at that price when they bought. */
function getPaidPrice(plan: StoredCoachPlan, entitlement: Entitlement): PlanPrice {
  const { productId, originalPurchaseAt } = entitlement;
  const price = listPaidPrices().find((candidate) => getProductId(candidate) === productId);
  const replacedAt =
    productId === getProductId(plan) ? Infinity : plan.replacedAtByProductId[productId];
  if (!price || !replacedAt || originalPurchaseAt > replacedAt + PRICE_CHANGE_GRACE_MS) {
    throw createRefusal('entitlement_wrong_product', `${productId} does not sell plan ${plan.id}`);
  }
  return price;
}

/** False for a renewal, a cancellation and a restore of what is already mirrored. */
function isNewPurchase(
  entitlement: Entitlement,
  current: SubscriptionDocument | undefined,
): boolean {
  if (!current) return true;
  return (
    entitlement.originalPurchaseAt > current.entitlementSignedAt &&
    entitlement.expiresAt > current.paidUntil
  );
}

/**
 * Mirrors a purchase, renewal, cancellation or restore into the member's subscription.
 * Sending the current entitlement again changes no date, so the app can retry safely.
 */
export async function mirrorEntitlement(
  context: ServerContext,
  entitlement: Entitlement,
  sharesDiary?: boolean,
): Promise<void> {
  const { firestore, services } = context;
  const { memberId, coachId, transactionId, autoRenews, signedAt } = entitlement;
  const now = services.clock.now();
  if (entitlement.expiresAt <= now) {
    throw createRefusal('entitlement_expired', `entitlement expired at ${entitlement.expiresAt}`);
  }
  const storedPlan = getCoachPlan(await readCoach(firestore, coachId), entitlement.planId);
  const plan = { ...storedPlan, ...getPaidPrice(storedPlan, entitlement) };
  const memberName = await readMemberName(firestore, memberId);
  const threadId = getThreadId(memberId, coachId);
  const subscriptionReference = getSubscriptions(firestore).doc(threadId);

  const newSubscription = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(subscriptionReference)).data();
    const purchase = await readPurchase(firestore, entitlement, transaction);
    if (current && signedAt < current.entitlementSignedAt) {
      if (current.transactionId !== transactionId || sharesDiary === undefined) {
        throw createRefusal('entitlement_replayed', `signedAt ${signedAt} is not the newest state`);
      }
      // The billing server delivered this purchase before the app did, without the diary choice.
      transaction.update(subscriptionReference, { sharesDiary, changedAt: now });
      return undefined;
    }
    // The member has since moved to another plan, which an ending purchase must not replace.
    const isSuperseded = current && current.expiresAt > entitlement.expiresAt && !autoRenews;
    if (purchase && isSuperseded) return undefined;

    const isNew = isNewPurchase(entitlement, current);
    // A purchase replaces what is left of a free plan, so that `expiresAt` is the renewal date.
    const earliestExpiresAt = (isNew ? current?.paidUntil : current?.expiresAt) ?? 0;
    const expiresAt = Math.max(entitlement.expiresAt, earliestExpiresAt);
    const term = { expiresAt, autoRenews, isCancelled: !autoRenews };
    // An interrupted purchase loses the member's answer, which may have been to stop sharing.
    const diaryChoice = sharesDiary ?? (isNew ? false : undefined);
    const period = { memberId, coachId, memberName, plan, term, sharesDiary: diaryChoice };
    // A later state of an earlier period must not hide the current period from its refund.
    const isLastPeriod = entitlement.expiresAt >= (current?.paidUntil ?? 0);
    const updated = {
      ...applySubscriptionPeriod(current, period, now),
      ...(isLastPeriod && { paidUntil: entitlement.expiresAt, transactionId }),
      entitlementSignedAt: signedAt,
    };
    transaction.set(subscriptionReference, updated);
    transaction.set(getPurchases(firestore).doc(transactionId), { memberId, coachId });
    return isNew ? updated : undefined;
  });
  if (newSubscription) await announceNewClient(context, newSubscription);
}
