import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getProductId, getThreadId } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { deleteCoachingData } from '../../functions/src/deletion/deleteCoachingData';
import { removeContent } from '../../functions/src/moderation/removeContent';
import { getUserReference } from '../../functions/src/shared/userDocument';
import { createTestCoach, PAID_PLAN, PLAN_LENGTH_MS } from '../support/coaching';
import { createOnboardedMember } from '../support/onboardedMember';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import { TestDevice } from '../support/TestDevice';

/** The store has the purchase before the app starts, so the launch has to mirror it. */
async function launchAsSubscriber() {
  const [coach, user] = await Promise.all([
    createTestCoach(sharedBackend),
    createOnboardedMember(sharedBackend),
  ]);
  const device = new TestDevice();
  const subject = { memberId: user.uid, coachId: coach.uid, planId: coach.paidPlanId };
  await device.services.billing.purchase(getProductId(PAID_PLAN), subject);
  await device.launch(user.email);
  await simulatePress('button', /Anjali R\./);
  await screen.findByText('Say hello to Anjali R.');
  const threadId = getThreadId(user.uid, coach.uid);
  return { coach, user, device, threadId, readChat: () => coach.api.chat.poll({ threadId }) };
}

async function sendMessage(text: string) {
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await simulatePress('button', 'Send');
}

test('a reply appears in the open chat, without a push banner, and is marked read', async () => {
  const { coach, device, threadId, readChat } = await launchAsSubscriber();
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Welcome!' });

  expect(await screen.findByLabelText(/Welcome!$/)).toBeOnTheScreen();
  expect(device.services.push.isHiddenInForeground({ screen: 'Chat', params: { threadId } })).toBe(
    true,
  );
  await waitFor(async () => expect((await readChat()).thread.peerReadReceipt.sequence).toBe(1));
});

test('a chat opens offline after a restart, and the message written there is sent once', async () => {
  const { coach, device, threadId, readChat } = await launchAsSubscriber();
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Welcome!' });
  await screen.findByLabelText(/Welcome!$/);
  device.setOnline(false);
  await sendMessage('Hello from the train');
  await screen.findByText('Will send when you’re online');
  await userEvent.paste(screen.getByLabelText('Message'), 'Half a thought');

  await device.launch();
  await simulatePress('button', /Anjali R\./);
  expect(await screen.findByLabelText(/Welcome!$/)).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();

  device.setOnline(true);
  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect((await readChat()).messages).toMatchObject([
    { content: { text: 'Welcome!' } },
    { content: { text: 'Hello from the train' } },
  ]);
});

test('a message that a moderator removes is replaced in the open chat', async () => {
  const { coach, threadId } = await launchAsSubscriber();
  const { firestore } = sharedBackend;
  const { id } = await coach.api.chat.send({
    threadId,
    messageId: randomUUID(),
    text: 'Eat nothing',
  });
  await screen.findByLabelText(/Eat nothing$/);

  await firestore.runTransaction((transaction) =>
    removeContent(firestore, transaction, { type: 'message', threadId, id }),
  );

  expect(await screen.findByLabelText(/A moderator removed this message\.$/)).toBeOnTheScreen();
});

test("a deleted coach's messages are erased from the phone at the next launch", async () => {
  const { coach, device, threadId } = await launchAsSubscriber();
  const getStoredText = () => [...device.services.storage.values.values()].join();
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Welcome!' });
  await waitFor(() => expect(getStoredText()).toContain('Welcome!'));
  await simulatePress('button', 'Back');

  await deleteCoachingData(sharedBackend, coach.uid);
  await device.launch();

  await waitFor(() => expect(getStoredText()).not.toContain('Welcome!'));
});

test('a refused message is kept, with its reason, until it is sent again', async () => {
  const { coach, user } = await launchAsSubscriber();
  const coachReference = getUserReference(sharedBackend.firestore, coach.uid);
  await coachReference.set({ blockedUids: [user.uid] });
  await sendMessage('Are you there?');
  await screen.findByText('Not sent. Tap for options.');
  await simulatePress('button', 'Are you there?');
  await screen.findByText(/one of you has blocked the other/);

  await coachReference.set({ blockedUids: [] });
  await simulatePress('button', 'Try again');
  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
});

test('a member shares their diary and cancels, and the plan runs to its end', async () => {
  const { readChat } = await launchAsSubscriber();
  const { expiresAt } = (await readChat()).thread.subscription;
  await simulatePress('button', 'More options');
  await simulatePress('button', 'Plan and diary sharing');
  fireEvent(await screen.findByLabelText('Share my diary with Anjali R.'), 'valueChange', true);
  await screen.findByText('They can see your food log and weight');
  await simulatePress('button', 'Cancel plan');
  await simulatePress('button', 'Yes, cancel');

  await screen.findByText(/^Cancelled · runs until/);
  expect((await readChat()).thread.subscription).toMatchObject({
    status: 'cancelled',
    expiresAt,
    sharesDiary: true,
  });
});

test('a renewal in the store extends the plan at the next launch', async () => {
  const { device, readChat } = await launchAsSubscriber();
  const { expiresAt } = (await readChat()).thread.subscription;
  device.services.billing.renewSubscriptions();
  await device.launch();

  await waitFor(async () =>
    expect((await readChat()).thread.subscription.expiresAt).toBe(expiresAt + PLAN_LENGTH_MS),
  );
});

test('a push in the open app shows the unread message on Today', async () => {
  const { coach, device, threadId } = await launchAsSubscriber();
  await simulatePress('button', 'Back');
  await screen.findByText('No messages yet');
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'How was lunch?' });

  act(() => device.services.push.emitDelivery({ screen: 'Chat', params: { threadId } }));

  expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
});

test.each([
  ['a chat that was deleted', 'Chat', 'This chat isn’t available'],
  ['a screen that this version lacks', 'Retired', 'You’re all caught up'],
])('a notification for %s opens an explanation', async (_, screenName, expectedText) => {
  const user = await createOnboardedMember(sharedBackend);
  const device = new TestDevice();
  const params = { threadId: getThreadId(user.uid, 'deleted') };
  device.services.push.launchTapData = { screen: screenName, params };
  await device.launch(user.email);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
