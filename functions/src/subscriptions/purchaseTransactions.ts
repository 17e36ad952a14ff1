import type { Entitlement } from '@sorrel/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

/** Account deletion removes every field and keeps the document, against replay. */
interface PurchaseTransactionDocument {
  memberId?: string;
  coachId?: string;
  /** `signedAt` of the entitlement that reported a refund. Only a later one restores access. */
  revocationSignedAt?: number;
}

export function getPurchases(
  firestore: Firestore,
): CollectionReference<PurchaseTransactionDocument> {
  return firestore.collection('purchaseTransactions');
}

/** Throws if another subscription has used the transaction, or if its refund is a newer state. */
export async function readPurchase(
  firestore: Firestore,
  { transactionId, memberId, coachId, signedAt, revokedAt }: Entitlement,
  transaction: Transaction,
): Promise<PurchaseTransactionDocument | undefined> {
  const purchase = (await transaction.get(getPurchases(firestore).doc(transactionId))).data();
  if (purchase && (purchase.memberId !== memberId || purchase.coachId !== coachId)) {
    throw new ApiError(
      'FORBIDDEN',
      'entitlement_replayed',
      `transaction ${transactionId} is already used`,
    );
  }
  const revocationSignedAt = purchase?.revocationSignedAt ?? -Infinity;
  // On a tie the refund wins, and repeating it is accepted.
  if (revokedAt === undefined ? signedAt <= revocationSignedAt : signedAt < revocationSignedAt) {
    throw new ApiError(
      'FORBIDDEN',
      'entitlement_replayed',
      `transaction ${transactionId} was revoked after signedAt ${signedAt}`,
    );
  }
  return purchase;
}
