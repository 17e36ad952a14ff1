import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getUserReference } from '../../functions/src/shared/userDocument';
import { createPublishableRecipe, createUniqueTitle } from '../support/community';
import { openFeed, publishUniqueRecipe } from '../support/communityScreens';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

test('a member shares a recipe with its photo', async () => {
  const recipe = createPublishableRecipe({ title: createUniqueTitle() });
  const user = await createOnboardedMember(sharedBackend, {
    records: [{ type: 'ownRecipe', id: recipe.id, data: recipe }],
  });
  await renderApp({ user });
  await openFeed();
  await simulatePress('button', 'Share a recipe');
  await simulatePress('button', new RegExp(`^${recipe.title}`));
  await simulatePress('button', 'Edit recipe');
  await simulatePress('button', 'Choose a photo');
  await simulatePress('button', 'Save recipe');
  await simulatePress('button', 'Share recipe');

  await screen.findByText('Your recipe is in the feed');
  expect(await user.api.community.listOwnRecipes()).toMatchObject([
    { title: recipe.title, photoId: expect.any(String) },
  ]);
});

test('a refusal to share a recipe ends when the recipe is edited', async () => {
  const recipe = createPublishableRecipe({ title: createUniqueTitle(), steps: ['Stir the shit.'] });
  const user = await createOnboardedMember(sharedBackend, {
    records: [{ type: 'ownRecipe', id: recipe.id, data: recipe }],
  });
  await renderApp({ user });
  await openFeed();
  await simulatePress('button', 'Share a recipe');
  await simulatePress('button', new RegExp(`^${recipe.title}`));
  await simulatePress('button', 'Share recipe');
  await screen.findByText(/We can’t post “shit”/);

  await userEvent.press(screen.getAllByRole('button', { name: 'Edit recipe' })[0]!);
  await userEvent.paste(await screen.findByLabelText('Step 1'), 'Stir well.');
  await simulatePress('button', 'Save recipe');

  await screen.findByRole('button', { name: 'Share recipe' });
  expect(screen.queryByText(/We can’t post/)).not.toBeOnTheScreen();
});

test('a like shows at once', async () => {
  const { author, title, recipeId } = await publishUniqueRecipe();
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await openFeed();
  await simulatePress('button', new RegExp(`^${title}`));
  await simulatePress('button', 'Like, 0 likes');
  expect(screen.getByRole('button', { name: 'Like, 1 like' })).toBeSelected();
  await waitFor(async () =>
    expect((await author.api.community.getRecipe({ recipeId })).likeCount).toBe(1),
  );
});

test('a like that is withdrawn while its request runs ends as no like', async () => {
  const { title, recipeId } = await publishUniqueRecipe();
  const user = await createOnboardedMember(sharedBackend);
  await renderApp({ user });
  await openFeed();
  await simulatePress('button', new RegExp(`^${title}`));
  const likeButton = await screen.findByRole('button', { name: 'Like, 0 likes' });
  fireEvent.press(likeButton);
  fireEvent.press(likeButton);

  const likeCounter = getUserReference(sharedBackend.firestore, user.uid)
    .collection('rateLimits')
    .doc('like');
  await waitFor(async () => {
    expect((await likeCounter.get()).get('count')).toBe(2);
    expect((await user.api.community.getRecipe({ recipeId })).likeCount).toBe(0);
  });
  expect(likeButton).not.toBeSelected();
});

test('the last feed and its recipes are readable after an offline restart', async () => {
  const { title } = await publishUniqueRecipe();
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await openFeed();
  await screen.findByText(title);

  device.setOnline(false);
  await device.launch();
  await openFeed();
  await simulatePress('button', new RegExp(`^${title}`));

  expect(await screen.findByText('Add the chickpeas and simmer.')).toBeOnTheScreen();
});

test('a refused comment keeps its text and can be corrected', async () => {
  const { title } = await publishUniqueRecipe();
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await openFeed();
  await simulatePress('button', new RegExp(`^${title}`));
  await simulatePress('button', /^Write a comment/);
  const input = await screen.findByLabelText('Add a comment');
  await userEvent.paste(input, 'Tastes like shit');
  await simulatePress('button', 'Post comment');
  await screen.findByText(/We can’t post “shit”/);
  expect(input).toHaveDisplayValue('Tastes like shit');

  await userEvent.paste(input, 'Lovely with shiitake');
  await simulatePress('button', 'Post comment');

  expect(await screen.findByText('Lovely with shiitake')).toBeOnTheScreen();
});

test('blocking an author takes their recipe out of the feed', async () => {
  const { title } = await publishUniqueRecipe();
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await openFeed();
  await simulatePress('button', `More options for ${title}`);
  await simulatePress('button', 'Block Noor');
  await simulatePress('button', 'Block');

  await screen.findByText('Noor is blocked');
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});

test('pulling the feed shows a recipe that was shared meanwhile', async () => {
  const { title } = await publishUniqueRecipe();
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await openFeed();
  const cardTitle = await screen.findByText(title);
  const newRecipe = await publishUniqueRecipe();

  fireEvent(cardTitle, 'refresh');

  expect(await screen.findByText(newRecipe.title)).toBeOnTheScreen();
});

test('a suspended member is told so in place of the comment field', async () => {
  const { title } = await publishUniqueRecipe();
  await renderApp({ user: await createOnboardedMember(sharedBackend, { isSuspended: true }) });
  await openFeed();
  await screen.findByText('Your account is suspended');
  await simulatePress('button', new RegExp(`^${title}`));
  await simulatePress('button', /^Write a comment/);

  await screen.findByText('No comments yet');
  expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a comment')).not.toBeOnTheScreen();
});
