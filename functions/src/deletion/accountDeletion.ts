import { millisecondsInMinute } from 'date-fns/constants';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { findAccount } from '../account/otherAccount';
import { getCoaches } from '../coaches/coachDocument';
import { unpublishRecipes } from '../community';
import type { ServerContext } from '../context';
import { getUserReference } from '../shared/userDocument';
import { deleteMemberData } from './deleteMemberData';

export const DELETION_COLLECTION = 'accountDeletions';
/** The maximum of an event-driven function. The next pass continues one that times out. */
export const DELETION_TIMEOUT_SECONDS = 540;
/** Exceeds the timeout of every HTTP function, so no request that began earlier can still write. */
export const FINAL_PASS_DELAY_MS = 5 * millisecondsInMinute;
const JOB_BATCH_SIZE = 100;

/** The document id is the uid. The document exists until nothing else of the account does. */
interface DeletionDocument {
  requestedAt: number;
}

function getDeletions(firestore: Firestore): CollectionReference<DeletionDocument> {
  return firestore.collection(DELETION_COLLECTION) as CollectionReference<DeletionDocument>;
}

/** Ends every session, and takes the account's recipes and coach profile out of public view. */
async function closeAccount({ auth, firestore }: ServerContext, uid: string): Promise<void> {
  if (await findAccount(auth, uid)) await auth.updateUser(uid, { disabled: true });
  await Promise.all([unpublishRecipes(firestore, uid), getCoaches(firestore).doc(uid).delete()]);
}

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.code !== 'auth/user-not-found') throw error;
  }
}

/** The job document is written first, so that the deletion completes whichever later step fails. */
export async function requestAccountDeletion(context: ServerContext, uid: string): Promise<void> {
  const { firestore, services } = context;
  const now = services.clock.now();
  await firestore
    .batch()
    .set(getDeletions(firestore).doc(uid), { requestedAt: now })
    .set(getUserReference(firestore, uid), { deletedAt: now })
    .commit();
  await closeAccount(context, uid);
}

/** Removes the account's data. Every step is idempotent, so an interrupted pass is just repeated. */
export async function runDeletionPass(context: ServerContext, uid: string): Promise<void> {
  await closeAccount(context, uid);
  await deleteMemberData(context, uid);
}

async function finishDeletion(context: ServerContext, uid: string): Promise<void> {
  const { auth, firestore } = context;
  await runDeletionPass(context, uid);
  await deleteAuthUser(auth, uid);
  await firestore
    .batch()
    .delete(getUserReference(firestore, uid))
    .delete(getDeletions(firestore).doc(uid))
    .commit();
}

/** Runs the final pass of each due deletion. One that fails stays due and blocks no other. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const { docs } = await getDeletions(context.firestore)
    .where('requestedAt', '<=', context.services.clock.now() - FINAL_PASS_DELAY_MS)
    .orderBy('requestedAt')
    .limit(JOB_BATCH_SIZE)
    .get();
  for (const { id: uid } of docs) {
    await finishDeletion(context, uid).catch((error: unknown) =>
      logger.error('account deletion failed and will be retried', error),
    );
  }
}
