import { accountClaimsSchema, type ExportSummary } from '@sorrel/domain';

import { getCoaches } from '../coaches/coachDocument';
import { exportCommunityData } from '../community';
import type { ServerContext } from '../context';
import { getFitbitStatus } from '../fitbit/fitbitConnection';
import { getUserReference } from '../shared/userDocument';

export async function readExportSummary(
  context: ServerContext,
  uid: string,
): Promise<ExportSummary> {
  const { auth, firestore } = context;
  const [user, userDocument, coach, fitbitStatus, community] = await Promise.all([
    auth.getUser(uid),
    getUserReference(firestore, uid).get(),
    getCoaches(firestore).doc(uid).get(),
    getFitbitStatus(context, uid),
    exportCommunityData(firestore, uid),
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
    sections: { account, coachProfile: coach.data() ?? null, ...community },
    lastRecordSequence: (userDocument.get('recordSequence') as number | undefined) ?? 0,
  };
}
