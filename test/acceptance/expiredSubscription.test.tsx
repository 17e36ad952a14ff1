import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getProductId } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { unavailableBilling } from '@/services/billing/unavailableBilling';

import { getSubscriptions } from '../../functions/src/subscriptions/subscriptionDocument';
import { buyPaidPlan, createTestCoach, PAID_PLAN } from '../support/coaching';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

const RENEW_LABEL = 'Renew · $19 for 4 weeks';
const SUBSCRIBE_LABEL = 'Subscribe for $19';

const waitForEditableInput = () =>
  waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());

async function openExpiredChat() {
  const [coach, user] = await Promise.all([
    createTestCoach(sharedBackend),
    createOnboardedMember(sharedBackend),
  ]);
  const threadId = await buyPaidPlan(sharedBackend, user, coach);
  await coach.api.chat.send({ threadId, messageId: randomUUID(), text: 'Well done this month' });
  await getSubscriptions(sharedBackend.firestore)
    .doc(threadId)
    .update({ expiresAt: 1, paidUntil: 1 });

  const device = await renderApp({ user });
  await userEvent.press(await screen.findByRole('tab', { name: 'Connect' }));
  await simulatePress('button', /^Chats/);
  await simulatePress('button', /Well done this month/);
  await screen.findByText('Your coaching plan has ended');
  return { coach, user, device, billing: device.services.billing };
}

test('an expired chat keeps its history, disables the input and offers to renew', async () => {
  await openExpiredChat();

  expect(screen.getByLabelText(/Anjali R\., .*: Well done this month/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
  expect(screen.getByRole('button', { name: RENEW_LABEL })).toBeEnabled();
});

test('a refused renewal leaves the chat read-only, and a successful one opens it', async () => {
  const { billing } = await openExpiredChat();
  billing.outcome = 'refused';
  await simulatePress('button', RENEW_LABEL);
  await simulatePress('button', SUBSCRIBE_LABEL);
  await screen.findByText(/The store declined the payment/);
  expect(screen.getByLabelText('Message', { includeHiddenElements: true })).toBeDisabled();

  billing.outcome = 'active';
  await simulatePress('button', SUBSCRIBE_LABEL);
  await waitForEditableInput();
});

test('a purchase that is interrupted before mirroring completes without a second charge', async () => {
  const { billing, device } = await openExpiredChat();
  const purchase = billing.purchase.bind(billing);
  billing.purchase = (...purchaseArguments) => {
    device.setOnline(false);
    return purchase(...purchaseArguments);
  };
  await simulatePress('button', RENEW_LABEL);
  await simulatePress('button', SUBSCRIBE_LABEL);
  await screen.findByText(/Your payment went through/);

  device.setOnline(true);
  await simulatePress('button', 'Finish setting up');
  await waitForEditableInput();
  expect(billing.purchaseCount).toBe(1);
});

test('Restore purchases opens the chat for a purchase that the server has not seen', async () => {
  const { billing, coach, user } = await openExpiredChat();
  const subject = { memberId: user.uid, coachId: coach.uid, planId: coach.paidPlanId };
  await billing.purchase(getProductId(PAID_PLAN), subject);

  await simulatePress('button', RENEW_LABEL);
  await simulatePress('button', 'Restore purchases');
  await waitForEditableInput();
});

test('without a store, a paid plan leads to the coaches with free plans', async () => {
  const { billing } = await openExpiredChat();
  Object.assign(billing, unavailableBilling);
  await simulatePress('button', RENEW_LABEL);
  await simulatePress('button', 'See free plans');

  expect(await screen.findByRole('button', { name: 'Remove filter: Free' })).toBeOnTheScreen();
});

test('the profile of a past coach offers to renew, and renewing returns to the same chat', async () => {
  await openExpiredChat();
  await simulatePress('button', 'More options');
  await simulatePress('button', 'View profile');
  await screen.findByText('No ratings yet');
  await simulatePress('button', RENEW_LABEL);
  await simulatePress('button', SUBSCRIBE_LABEL);
  await waitForEditableInput();

  expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
});
