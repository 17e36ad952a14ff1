import { type Entitlement, getThreadId, isFreePlan } from '@sorrel/domain';

import { readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { getPurchases, readPurchase } from './purchaseTransactions';
import { getSubscriptions, type SubscriptionDocument } from './subscriptionDocument';

function getRevocationChanges(
  current: SubscriptionDocument,
  now: number,
): Partial<SubscriptionDocument> {
  const paidUntil = Math.min(current.paidUntil, now);
  // A free plan that followed the refunded one continues.
  if (isFreePlan(current)) return { paidUntil };
  const expiresAt = Math.min(current.expiresAt, now);
  return { paidUntil, expiresAt, autoRenews: false, isCancelled: true, changedAt: now };
}

/**
 * Ends the access that a refunded transaction grants. The refund is stored with the transaction,
 * so it also holds when it arrives before the purchase, and it affects no other billing period.
 */
export function revokeEntitlement(
  { firestore, services }: ServerContext,
  entitlement: Entitlement,
): Promise<void> {
  const { transactionId, memberId, coachId, signedAt } = entitlement;
  const reference = getSubscriptions(firestore).doc(getThreadId(memberId, coachId));
  return firestore.runTransaction(async (transaction) => {
    // Throws for a deleted coach, whose id must not be stored again.
    await readCoach(firestore, coachId, transaction);
    const current = (await transaction.get(reference)).data();
    await readPurchase(firestore, entitlement, transaction);
    // A subscription from before `transactionId` was stored is identified by the end of its period.
    const isCurrentPeriod = current?.transactionId
      ? current.transactionId === transactionId
      : current?.paidUntil === entitlement.expiresAt;
    if (current && isCurrentPeriod) {
      // The store has since reversed this refund.
      if (signedAt < current.entitlementSignedAt) return;
      transaction.update(reference, getRevocationChanges(current, services.clock.now()));
    }
    const purchase = { memberId, coachId, revocationSignedAt: signedAt };
    transaction.set(getPurchases(firestore).doc(transactionId), purchase);
  });
}
