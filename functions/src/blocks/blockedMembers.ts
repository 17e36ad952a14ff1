import type { Firestore } from 'firebase-admin/firestore';

import { getUserReference } from '../shared/userDocument';

/** Returns the accounts that `uid` has blocked, at the cost of one read. */
export async function readBlockedUids(firestore: Firestore, uid: string): Promise<string[]> {
  const snapshot = await getUserReference(firestore, uid).get();
  return (snapshot.get('blockedUids') as string[] | undefined) ?? [];
}

/** Returns whether either account has blocked the other. */
export async function isBlockedBetween(
  firestore: Firestore,
  firstUid: string,
  secondUid: string,
): Promise<boolean> {
  const [blockedByFirst, blockedBySecond] = await Promise.all([
    readBlockedUids(firestore, firstUid),
    readBlockedUids(firestore, secondUid),
  ]);
  return blockedByFirst.includes(secondUid) || blockedBySecond.includes(firstUid);
}
