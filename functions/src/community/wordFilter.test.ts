import { allLocales } from '@faker-js/faker';

import { loadDishes } from '../../catalog/dishes/loadDishes';
import { loadEverydayFoods } from '../../catalog/everyday-foods/loadEverydayFoods';
import { loadIngredients } from '../../catalog/ingredients/loadIngredients';
import { loadStarterRecipes } from '../../catalog/recipes/loadStarterRecipes';
import { loadSr28Foods } from '../../catalog/sources/sr28';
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
    'Pollo negro con rape y fromage râpé',
    'Artisanal cheese with baba ganush',
    'Kartoffelchips und dicke Bohnen',
    'Puto with leche flan',
    'Shito, fu fu and cumi goreng',
    'Spaghetti alla puttanesca',
    'Thanks, Dick Van Dyke!',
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
      ...[...loadSr28Foods().values()].map(({ description }) => description),
      ...[...ingredientTable.values()].map(({ name }) => name),
      ...loadStarterRecipes(ingredientTable).flatMap(({ title, steps }) => [title, ...steps]),
    ];
    expect(texts.filter((text) => findBlockedWord([text]))).toEqual([]);
  });

  test("accepts every given name and surname of Faker's locales", () => {
    const names = Object.values(allLocales).flatMap(({ person }) =>
      [person?.first_name, person?.last_name].flatMap((entry) => Object.values(entry ?? {}).flat()),
    );

    expect(names.length).toBeGreaterThan(40_000);
    expect(names.filter((name) => findBlockedWord([name]))).toEqual([]);
  });

  test.each([
    ['This tastes like SHIT.', 'SHIT'],
    ['what a sh1tty idea', 'sh1tty'],
    ['Fuuuucking awful', 'Fuuuucking'],
    ['Total bullshit!', 'bullshit'],
    ['Only assholes add cream', 'assholes'],
    ['Don’t be a dick', 'dick'],
    ['You faggots', 'faggots'],
    ['That’s retarded', 'retarded'],
    ['What a f*cking mess', 'f*cking'],
    ['Absofuckinglutely not', 'Absofuckinglutely'],
    ['Qué MIERDA de receta', 'MIERDA'],
    ['Ну и пиздец', 'пиздец'],
    ['傻逼', '傻逼'],
    ['Add 200 g cumin, you bitch', 'bitch'],
  ])('returns the word of "%s" as it was typed', (text, expectedWord) => {
    expect(findBlockedWord(['Soup', text])).toBe(expectedWord);
  });
});
