import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { applyCoachDecision } from '../../../functions/src/coaches/coachReview';
import { TEST_APPLICATION } from '../../support/coaching';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

export async function captureApplication({ openApp, capture, backend }: ScenarioContext) {
  const user = await createOnboardedMember(backend);
  const page = await openApp({ user });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Coach on Sorrel');
  await waitForText(page, 'Tell us about your work');
  await capture(page, 'application');
  await pressButton(page, 'Send application');
  await capture(page, 'application-invalid');

  await pressButton(page, /^Back$/);
  await user.api.coachAccount.submitApplication(TEST_APPLICATION);
  await pressButton(page, 'Coach on Sorrel');
  await waitForText(page, 'We have your application');
  await capture(page, 'application-pending');

  await pressButton(page, /^Back$/);
  const decision = { status: 'declined', reason: 'Please add your licence number.' } as const;
  await applyCoachDecision(backend, TEST_LOGINS.moderator.uid, user.uid, decision);
  await pressButton(page, 'Coach on Sorrel');
  await waitForText(page, decision.reason);
  await capture(page, 'application-declined');
}

export async function captureConsole({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.coach });
  await waitForText(page, 'need you');
  await capture(page, 'today');
  await pressButton(page, 'Coach console');
  await waitForText(page, 'Needs attention');
  await capture(page, 'clients');

  await pressButton(page, 'Sofia Marin');
  await waitForText(page, 'Weight trend');
  await capture(page, 'client');
  const notes = page.getByRole('textbox', { name: 'Private notes' });
  // Differs from the note of an earlier run against the same emulators.
  const isSaved = (await notes.inputValue()).endsWith('gently.');
  await notes.fill(`Skipping lunch at work. Ask ${isSaved ? 'on Friday' : 'gently'}.`);
  await page.getByRole('button', { name: 'Save notes' }).scrollIntoViewIfNeeded();
  await capture(page, 'client-diary');
  await pressButton(page, 'Save notes');
  await waitForText(page, 'Notes saved');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Nadia Haddad');
  await waitForText(page, 'Their diary is private');
  await capture(page, 'client-private');
  await pressButton(page, /^Back$/);

  await selectTab(page, 'Plans');
  await capture(page, 'plans');
  await pressButton(page, 'Everyday balance');
  await capture(page, 'plan-editor');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Edit profile');
  await capture(page, 'profile-editor');
}

export async function captureCoachReview({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await pressButton(page, 'Moderation');
  await selectTab(page, 'Coaches');
  await waitForText(page, 'Amara C.');
  await capture(page, 'review-list');
  await pressButton(page, 'Amara C.');
  await capture(page, 'review');
  await pressButton(page, /^Decline$/);
  await capture(page, 'review-decline');
}

export async function captureClientMealPlan({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.coach });
  await pressButton(page, 'Coach console');
  await pressButton(page, 'Sofia Marin');
  await pressButton(page, 'Plan meals');
  await waitForText(page, 'Plan this week for');
  await capture(page, 'meal-plan-empty');
  await pressButton(page, 'Generate a week');
  await capture(page, 'meal-plan');

  await pressButton(page, /^Monday lunch/);
  await pressButton(page, /^Replace/);
  await page.getByRole('textbox', { name: 'Search all recipes' }).fill('butter chicken');
  await pressButton(page, /chicken/i);
  await waitForText(page, 'may not suit');
  await capture(page, 'meal-plan-warning');
  await pressButton(page, 'Assign to');
  await capture(page, 'meal-plan-confirmation');
}
