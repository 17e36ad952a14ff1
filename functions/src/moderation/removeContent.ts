import { REMOVED_MESSAGE_CONTENT, type ReportTarget } from '@sorrel/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getMessages } from '../chat/chatMessages';
import { deleteComment } from '../community/comments';
import { getRecipes } from '../community/documents';
import { withdrawRecipe } from '../community/publishRecipe';
import { getSubscriptions } from '../subscriptions/subscriptionDocument';

/** The message keeps its document, because a thread's sequence numbers have no gaps. */
async function removeMessage(
  firestore: Firestore,
  transaction: Transaction,
  threadId: string,
  messageId: string,
): Promise<void> {
  const threadReference = getSubscriptions(firestore).doc(threadId);
  const thread = (await transaction.get(threadReference)).data();
  const message = await transaction.get(getMessages(firestore, threadId).doc(messageId));
  if (!thread || !message.exists) return;
  transaction.update(message.ref, { content: REMOVED_MESSAGE_CONTENT });
  transaction.update(threadReference, { removedMessageIds: FieldValue.arrayUnion(messageId) });
  if (thread.lastMessage?.id === messageId) {
    transaction.update(threadReference, 'lastMessage.content', REMOVED_MESSAGE_CONTENT);
  }
}

/** Reads and then writes, so it has to follow every other read of `transaction`. */
export async function removeContent(
  firestore: Firestore,
  transaction: Transaction,
  target: ReportTarget,
): Promise<void> {
  if (target.type === 'comment') await deleteComment(firestore, transaction, target.id);
  if (target.type === 'message') {
    await removeMessage(firestore, transaction, target.threadId, target.id);
  }
  if (target.type === 'recipe') {
    const snapshot = await transaction.get(getRecipes(firestore).doc(target.id));
    withdrawRecipe(transaction, snapshot, { moderationStatus: 'removed' });
  }
}
