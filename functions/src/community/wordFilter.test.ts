import { loadDishes } from '../../catalog/dishes/loadDishes';
import { loadEverydayFoods } from '../../catalog/everyday-foods/loadEverydayFoods';
import { loadIngredients } from '../../catalog/ingredients/loadIngredients';
import { loadStarterRecipes } from '../../catalog/recipes/loadStarterRecipes';
import { findBlockedWord } from './wordFilter';

describe('findBlockedWord', () => {
  test.each([
    'Shiitake and chicken breast stir-fry',
    'Toast the cumin in rapeseed oil',
    'Prick the potatoes all over',
    'Spotted dick with assorted berries',
    'A splash of Chinkiang vinegar',
    'Fukuoka ramen with ajo negro',
    'Shitaki or shittake, however it is spelled',
    'Shital Dikshit and Analia Fagan',
    'Add 455g flour and bake at 455 F',
  ])('accepts "%s"', (text) => {
    expect(findBlockedWord([text])).toBeUndefined();
  });

  test('accepts every food, dish and recipe text of the core catalog', () => {
    const ingredientTable = loadIngredients();
    const texts = [
      ...[...loadEverydayFoods(), ...loadDishes()].flatMap(({ food, synonyms }) => [
        food.name,
        ...synonyms,
      ]),
      ...[...ingredientTable.values()].map(({ name }) => name),
      ...loadStarterRecipes(ingredientTable).flatMap(({ title, steps }) => [title, ...steps]),
    ];
    expect(texts.filter((text) => findBlockedWord([text]))).toEqual([]);
  });

  test.each([
    ['This tastes like SHIT.', 'SHIT'],
    ['what a sh1tty idea', 'sh1tty'],
    ['Fuuuucking awful', 'Fuuuucking'],
    ['Add 200 g cumin, you bitch', 'bitch'],
  ])('returns the word of "%s" as it was typed', (text, expectedWord) => {
    expect(findBlockedWord(['Soup', text])).toBe(expectedWord);
  });
});
