import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { reportAsNewMembers } from '../support/community';
import { openFeed, publishUniqueRecipe } from '../support/communityScreens';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

test('the third report hides a recipe and queues it, and a dismissal restores it', async () => {
  const { title, recipeId } = await publishUniqueRecipe();
  await reportAsNewMembers(sharedBackend, { type: 'recipe', id: recipeId }, 2);
  const reporter = await createOnboardedMember(sharedBackend);
  await renderApp({ user: reporter });
  await openFeed();

  await simulatePress('button', `More options for ${title}`);
  await simulatePress('button', 'Report recipe');
  await simulatePress('radio', 'Unsafe diet or health advice');
  await simulatePress('button', 'Send report');

  await screen.findByText('Thank you. A moderator will take a look.');
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());

  await renderApp({ user: await createOnboardedMember(sharedBackend, { role: 'moderator' }) });
  await simulatePress('button', /^Moderation/);
  const caseCard = await screen.findByRole('button', { name: new RegExp(title) });
  expect(caseCard).toHaveTextContent(/3 reports.*Hidden from the feed/);
  await userEvent.press(caseCard);
  await simulatePress('button', 'Restore');

  await screen.findByText('Reports dismissed, recipe restored');
  expect((await reporter.api.community.getRecipe({ recipeId })).moderationStatus).toBe('clear');
});

test('a decision that fails offline keeps its form for a retry', async () => {
  const { title, recipeId } = await publishUniqueRecipe();
  await reportAsNewMembers(sharedBackend, { type: 'recipe', id: recipeId }, 1);
  const user = await createOnboardedMember(sharedBackend, { role: 'moderator' });
  const device = await renderApp({ user });
  await simulatePress('button', /^Moderation/);
  await simulatePress('button', new RegExp(title));
  await simulatePress('button', 'Remove');
  await simulatePress('radio', 'Unsafe diet or health advice');

  device.setOnline(false);
  await simulatePress('button', 'Remove it');

  await screen.findAllByText('You’re offline. Try again when you’re back online.');
  expect(screen.getByRole('radio', { name: 'Unsafe diet or health advice' })).toBeChecked();
});
