import { getThreadId } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { notifyMembers } from '../notices/notifyMembers';
import { hashParts } from '../shared/hashParts';
import { readMemberProfile } from '../sync';
import type { SubscriptionDocument } from './subscriptionDocument';

/** Shown until the profile of a member who has just signed up reaches the server. */
const DEFAULT_MEMBER_NAME = 'New member';

export async function readMemberName(firestore: Firestore, memberId: string): Promise<string> {
  return (await readMemberProfile(firestore, memberId))?.displayName ?? DEFAULT_MEMBER_NAME;
}

export function announceNewClient(
  context: ServerContext,
  { memberId, coachId, memberName, startedAt }: SubscriptionDocument,
): Promise<void> {
  return notifyMembers(context, [coachId], {
    id: `new-client-${hashParts(memberId, String(startedAt))}`,
    sourceUid: memberId,
    content: {
      category: 'coaching',
      title: `${memberName} started a plan with you`,
      body: 'Say hello and ask what they’d like help with.',
      target: { screen: 'Chat', params: { threadId: getThreadId(memberId, coachId) } },
    },
  });
}
