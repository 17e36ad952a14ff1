import { deleteCommunityData } from '../community';
import type { ServerContext } from '../context';
import { disconnectFitbit } from '../fitbit/fitbitConnection';
import { queryOwnedPhotos } from '../photos/photoStore';
import { queryPushTokens } from '../push/pushTokens';
import { deleteMatches } from '../shared/drainQuery';
import { getUserReference } from '../shared/userDocument';
import { deleteClassData } from './deleteClassData';
import { deleteCoachingData } from './deleteCoachingData';
import { deleteSubcollections } from './deleteSubcollections';

/** Removes every id and text of a member, except the `users/{uid}` document that refuses sync. */
export async function deleteMemberData(context: ServerContext, uid: string): Promise<void> {
  const { firestore } = context;
  await deleteMatches(queryPushTokens(firestore, uid));
  // Revokes the grant at Google, which needs the token that is stored below the user document.
  await disconnectFitbit(context, uid);
  await deleteClassData(context, uid);
  await deleteCoachingData(context, uid);
  await deleteCommunityData(context, uid);
  await deleteMatches(firestore.collectionGroup('notices').where('sourceUid', '==', uid));
  await deleteMatches(queryOwnedPhotos(firestore, uid));
  await deleteSubcollections(getUserReference(firestore, uid));
}
