import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { getUserReference } from '../shared/userDocument';

export function getBlockedUids(userSnapshot: DocumentSnapshot): string[] {
  return (userSnapshot.get('blockedUids') as string[] | undefined) ?? [];
}

/** Returns the accounts that `uid` has blocked, at the cost of one read. */
export async function readBlockedUids(firestore: Firestore, uid: string): Promise<string[]> {
  return getBlockedUids(await getUserReference(firestore, uid).get());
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
