import type { Firestore } from 'firebase-admin/firestore';

import { getCoaches } from '../coaches/coachDocument';
import { readMemberProfile } from '../sync';
import { findBlockedWord } from './wordFilter';

const ANONYMOUS_NAME = 'Sorrel member';
/** An e-mail address, or six digits with the punctuation of a phone number between them. */
const CONTACT_DETAIL_PATTERN = /\S@\S+\.\S|(?:\p{Nd}[\s().-]*){6}/u;

/** Returns the name that other members see: a coach's listed name, or else the display name. */
export async function readPublicName(firestore: Firestore, uid: string): Promise<string> {
  const [coachSnapshot, profile] = await Promise.all([
    getCoaches(firestore).doc(uid).get(),
    readMemberProfile(firestore, uid),
  ]);
  const coach = coachSnapshot.data();
  const name = coach?.status === 'approved' ? coach.name : profile?.displayName;
  const isUsable = name && !CONTACT_DETAIL_PATTERN.test(name) && !findBlockedWord([name]);
  return isUsable ? name : ANONYMOUS_NAME;
}
