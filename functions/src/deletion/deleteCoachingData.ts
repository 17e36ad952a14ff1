import { hasCoachingAccess } from '@sorrel/domain';

import type { ServerContext } from '../context';
import { notifyMembers } from '../notices/notifyMembers';
import { drainQuery } from '../shared/drainQuery';
import { getPurchases } from '../subscriptions/purchaseTransactions';
import { getSubscriptions, type SubscriptionDocument } from '../subscriptions/subscriptionDocument';
import { deleteSubcollections } from './deleteSubcollections';

/** Does not name the coach, because the notice outlives the coach's data. */
function notifyOfCoachDeletion(
  context: ServerContext,
  { memberId, startedAt, priceUsd }: SubscriptionDocument,
): Promise<void> {
  const billingAdvice =
    priceUsd > 0 ? ' Cancel it in your app store so that it doesn’t renew.' : '';
  return notifyMembers(context, [memberId], {
    id: `coach-deleted-${startedAt}`,
    content: {
      category: 'coaching',
      title: 'Your coach has left Sorrel',
      body: `Your plan with them has ended.${billingAdvice}`,
    },
  });
}

/** Removes the subscriptions of a member or a coach, with their chats, meal plans and notes. */
export async function deleteCoachingData(context: ServerContext, uid: string): Promise<void> {
  const { firestore, services } = context;
  const subscriptions = getSubscriptions(firestore).where('participantIds', 'array-contains', uid);
  await drainQuery(subscriptions, async (snapshot) => {
    const subscription = snapshot.data();
    if (subscription.coachId === uid && hasCoachingAccess(subscription, services.clock.now())) {
      await notifyOfCoachDeletion(context, subscription);
    }
    await deleteSubcollections(snapshot.ref);
    await snapshot.ref.delete();
    // Covers a message that the other participant sent between the two steps above.
    await deleteSubcollections(snapshot.ref);
  });
  for (const field of ['memberId', 'coachId']) {
    await drainQuery(getPurchases(firestore).where(field, '==', uid), ({ ref }) => ref.set({}));
  }
}
