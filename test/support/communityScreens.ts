import { screen, userEvent } from '@testing-library/react-native';

import type { TestUser } from './backend';
import { createPublishableRecipe, createUniqueTitle, publishTestRecipe } from './community';
import { createOnboardedMember } from './onboardedMember';
import { sharedBackend } from './sharedBackend';

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openFeed(): Promise<void> {
  await pressByRole('tab', 'Connect');
  await pressByRole('tab', 'Community');
}

export async function publishUniqueRecipe(): Promise<{
  author: TestUser;
  title: string;
  recipeId: string;
}> {
  const title = createUniqueTitle();
  const author = await createOnboardedMember(sharedBackend, { profile: { displayName: 'Noor' } });
  const recipeId = await publishTestRecipe(author, createPublishableRecipe({ title }));
  return { author, title, recipeId };
}
