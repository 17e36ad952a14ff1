import { convertFormToRecipe, createFormValues } from './recipeForm';

const source = { title: 'Chana masala', illustration: 'curry_rice' };

test.each([
  ['a new recipe', 'Roast carrots', undefined, 'carrot'],
  ['an unchanged title', 'Chana masala', source, 'curry_rice'],
  ['a changed title', 'Roast carrots', source, 'carrot'],
  ['a changed title that names no food', 'Nani’s best', source, 'curry_rice'],
])('selects the illustration of %s', (_, title, sourceRecipe, expectedIllustration) => {
  const values = { ...createFormValues({}), title };

  expect(convertFormToRecipe(values, 'id', sourceRecipe).illustration).toBe(expectedIllustration);
});
