import type { TestUser } from './backend';
import { createPublishableRecipe, createUniqueTitle, publishTestRecipe } from './community';
import { createOnboardedMember } from './onboardedMember';
import { simulatePress } from './screenActions';
import { sharedBackend } from './sharedBackend';

export async function openFeed(): Promise<void> {
  await simulatePress('tab', 'Connect');
  await simulatePress('tab', 'Community');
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
