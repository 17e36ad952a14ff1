import { addLocalDays } from '@sorrel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createMealRecords } from '../../dev/seed/sampleDiary';
import type { SeedRecord } from '../../dev/seed/sampleMember';
import { FakeClock } from '../../dev/services/FakeClock';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { fillField, pressByLabel } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import { createFoodEntry, TEST_DATE } from '../support/sync/syncFixtures';

const YESTERDAY = addLocalDays(TEST_DATE, -1);

async function launchAtLunchtime(records: SeedRecord[] = []) {
  const clock = new FakeClock();
  clock.setTime(new Date(`${TEST_DATE}T12:30:00`));
  const user = await createOnboardedMember(sharedBackend, { records });
  return renderApp({ user, services: { clock } });
}

function findText(text: string | RegExp) {
  return screen.findByText(text, { includeHiddenElements: true });
}

async function openMenu() {
  await pressByLabel('Add food');
  fireEvent.press(await screen.findByText('Restaurants'));
  await fillField('Search restaurants', 'mcdonalds');
  fireEvent.press(await screen.findByText(/^McDonald/));
  await fillField('Search this menu', 'big mac');
}

test('one draft collects a typed meal and a menu item, and asks before it is lost', async () => {
  await launchAtLunchtime();
  await pressByLabel('Add food');
  await fillField('Search or type a meal', '100g rice, 1,5 banana');
  await screen.findByLabelText('Log 2 foods');
  fireEvent.press(screen.getByText('Restaurants'));
  await fillField('Search restaurants', 'mcdonalds');
  fireEvent.press(await screen.findByText(/^McDonald/));
  await fillField('Search this menu', 'big mac');
  await pressByLabel('Add Big Mac');
  await screen.findByLabelText('Log 3 foods');

  await pressByLabel('Close');
  await pressByLabel('Keep editing');
  const logButton = await screen.findByLabelText('Log 3 foods');
  fireEvent.press(logButton);
  fireEvent.press(logButton);

  expect(await screen.findByText('3 foods logged to Lunch')).toBeOnTheScreen();
  expect(await screen.findAllByLabelText(/^Rice, cooked, 100 g, /)).toHaveLength(1);
  expect(screen.getByLabelText(/^Banana, 1.5 medium, /)).toBeOnTheScreen();
});

test('a food created offline is logged, and editing it leaves the diary as it was', async () => {
  const phone = await launchAtLunchtime();
  await screen.findByText('Hello, Meera');
  phone.setOnline(false);
  await pressByLabel('Add food');
  await fillField('Search or type a meal', 'qwxzv');
  await pressByLabel('Create a food');
  await fillField('Calories', '185,0');
  await pressByLabel('Save food');
  await pressByLabel('Log 1 food');
  await screen.findByText('Lunch · 185 kcal');

  await pressByLabel('Add food');
  fireEvent.press(await screen.findByText('Your foods'));
  await pressByLabel('Edit Qwxzv');
  await fillField('Calories', '200');
  await pressByLabel('Save food');

  expect(await screen.findByText('1 serving · 200 kcal')).toBeOnTheScreen();
  expect(await findText('Lunch · 185 kcal')).toBeOnTheScreen();
});

test('one tap logs a usual food with its last portion, and Undo removes it', async () => {
  const data = createFoodEntry({ date: YESTERDAY, amount: { unit: 'g', quantity: 200 } });
  await launchAtLunchtime([{ type: 'foodEntry', data }]);
  await pressByLabel('Add food');

  await pressByLabel('Log Rice, cooked');
  expect(await findText('Lunch · 260 kcal')).toBeOnTheScreen();

  fireEvent.press(await screen.findByText('Undo'));
  expect(await findText('Add your first meal')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Log Rice, cooked')).toBeOnTheScreen();
});

test('a typed meal is kept when a usual food is added to it', async () => {
  await launchAtLunchtime([{ type: 'foodEntry', data: createFoodEntry({ date: YESTERDAY }) }]);
  await pressByLabel('Add food');
  await fillField('Search or type a meal', '2 rotis, 150 g paneer');
  await screen.findByLabelText('Log 2 foods');

  await pressByLabel(/^Rice, cooked, /);
  await pressByLabel('Add to meal');

  expect(await screen.findByLabelText('Log 3 foods')).toBeOnTheScreen();
});

test('opening a menu item that is in the draft changes its amount', async () => {
  await launchAtLunchtime();
  await openMenu();
  await pressByLabel('Add Big Mac');

  await pressByLabel(/^Big Mac, 1 /);
  await fillField('Amount', '2');
  await pressByLabel('Update');
  await pressByLabel('Log 1 food');

  expect(await screen.findByLabelText(/^Big Mac, 2 servings, /)).toBeOnTheScreen();
});

test('a favourite is offered with the amount at which it was marked', async () => {
  await launchAtLunchtime();
  await pressByLabel('Add food');
  await fillField('Search or type a meal', 'bananna');
  await pressByLabel(/^Banana, 1 /);
  await fillField('Amount', '2');
  await pressByLabel('Add to favorites');
  await screen.findByLabelText('Remove from favorites');
  await pressByLabel('Close');
  await pressByLabel('Clear');

  await pressByLabel('Log Banana');

  expect(await screen.findByLabelText(/^Banana, 2 medium, /)).toBeOnTheScreen();
  expect(await screen.findByText('Banana logged to Lunch')).toBeOnTheScreen();
});

test('yesterday is copied to today with its slots', async () => {
  const records = [
    ...createMealRecords(YESTERDAY, 'breakfast'),
    ...createMealRecords(YESTERDAY, 'dinner'),
  ];
  await launchAtLunchtime(records);
  await pressByLabel('Copy options for Lunch');
  await pressByLabel('Copy a whole day from…');

  await pressByLabel(`Copy ${records.length} foods`);

  expect(await screen.findByText(/^Breakfast · /)).toBeOnTheScreen();
  expect(screen.getByText(/^Dinner · /)).toBeOnTheScreen();
  expect(screen.queryByText(/^Lunch · /)).toBeNull();
});

test('a draft returns after a restart, and only until it is logged', async () => {
  const phone = await launchAtLunchtime();
  await pressByLabel('Add to Dinner');
  await fillField('Search or type a meal', '100 g rice, 2 chapatis');
  await screen.findByLabelText('Log 2 foods');

  await phone.launch();
  await pressByLabel('Add food');
  await pressByLabel('Log 2 foods');
  expect(await screen.findByText('2 foods logged to Dinner')).toBeOnTheScreen();
  // The name is the catalog's, without the synonym that was typed.
  expect(await screen.findByLabelText(/^Roti, 2 /)).toBeOnTheScreen();

  await phone.launch();
  await pressByLabel('Add food');
  await fillField('Search or type a meal', '450 kcal');
  expect(await screen.findByLabelText('Log 1 food')).toBeOnTheScreen();
});

test('a macro that was not typed is not shown as 0 g', async () => {
  await launchAtLunchtime();
  await pressByLabel('Add food');
  await fillField('Search or type a meal', '450 kcal 30p');
  await pressByLabel('Log 1 food');

  expect(await screen.findByText('P 30')).toBeOnTheScreen();
  await pressByLabel(/^Quick add, 1 serving/);
  await screen.findByText('30 g');
  expect(screen.getAllByText('–')).toHaveLength(2);
});

test('a menu that was opened once works offline after a restart', async () => {
  const phone = await launchAtLunchtime();
  await openMenu();
  await screen.findByLabelText('Add Big Mac');

  phone.setOnline(false);
  await phone.launch();
  await openMenu();
  await pressByLabel('Add Big Mac');
  await pressByLabel('Log 1 food');

  expect(await screen.findByText('Big Mac logged to Lunch')).toBeOnTheScreen();
});

test('going back from a menu shows the chains and keeps the draft', async () => {
  await launchAtLunchtime();
  await openMenu();
  await pressByLabel('Add Big Mac');

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressByLabel('Back to restaurants');

  expect(await screen.findByLabelText('Search restaurants')).toBeOnTheScreen();
  expect(screen.getByLabelText('Log 1 food')).toBeOnTheScreen();
  expect(screen.queryByText('Keep editing')).not.toBeOnTheScreen();
});
