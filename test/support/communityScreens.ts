import { screen, userEvent } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';

import type { TestUser } from './backend';
import { createPublishableRecipe, publishTestRecipe } from './community';
import { createOnboardedMember } from './onboardedMember';
import { sharedBackend } from './sharedBackend';

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openFeed(): Promise<void> {
  await pressByRole('tab', 'Connect');
  await pressByRole('tab', 'Community');
}

/** Test files share one feed. */
export function createUniqueTitle(): string {
  return `Stew ${randomInt(1e8, 1e9)}`;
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
