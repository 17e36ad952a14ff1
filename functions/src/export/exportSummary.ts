import { accountClaimsSchema, type ExportSummary } from '@sorrel/domain';

import { getCoaches } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { getFitbitStatus } from '../fitbit/fitbitConnection';
import { getSuspensions } from '../moderation/suspensions';
import { getUserReference } from '../shared/userDocument';
import { readBlockedPeople } from './communitySections';

export async function readExportSummary(
  context: ServerContext,
  uid: string,
): Promise<ExportSummary> {
  const { auth, firestore } = context;
  const [user, userDocument, coach, fitbitStatus, blockedPeople, suspension] = await Promise.all([
    auth.getUser(uid),
    getUserReference(firestore, uid).get(),
    getCoaches(firestore).doc(uid).get(),
    getFitbitStatus(context, uid),
    readBlockedPeople(firestore, uid),
    getSuspensions(firestore).doc(uid).get(),
  ]);
  const account = {
    id: uid,
    email: user.email,
    isEmailVerified: user.emailVerified,
    ...accountClaimsSchema.parse(user.customClaims ?? {}),
    createdAt: Date.parse(user.metadata.creationTime),
    lastSignInAt: Date.parse(user.metadata.lastSignInTime),
    isFitbitConnected: fitbitStatus === 'connected',
  };
  return {
    sections: {
      account,
      coachProfile: coach.data() ?? null,
      blockedPeople,
      suspensions: suspension.exists ? [suspension.data()] : [],
    },
    lastRecordSequence: (userDocument.get('recordSequence') as number | undefined) ?? 0,
  };
}
