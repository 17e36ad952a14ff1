import { addLocalDays, toLocalDate, US_UNITS } from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SeedRecord } from '../../dev/seed/sampleMember';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import { createFoodEntry, TEST_FOOD } from '../support/sync/syncFixtures';

function getPastDate(daysAgo: number) {
  return addLocalDays(toLocalDate(Date.now()), -daysAgo);
}

function createWeight(daysAgo: number, kg: number): SeedRecord {
  const date = getPastDate(daysAgo);
  return { type: 'weightEntry', id: date, data: { date, kg } };
}

function createLoggedDay(daysAgo: number, kcal: number): SeedRecord {
  const food = { ...TEST_FOOD, nutrients: { ...TEST_FOOD.nutrients, kcal } };
  return { type: 'foodEntry', data: createFoodEntry({ date: getPastDate(daysAgo), food }) };
}

async function openProgress(options?: Parameters<typeof createOnboardedMember>[1]) {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend, options) });
  fireEvent.press(await screen.findByRole('tab', { name: 'Progress' }));
  return device;
}

async function submitWeight(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Weight'), text);
  await pressButton('Save weight');
}

test('logs, edits and deletes a weight in pounds while offline', async () => {
  const device = await openProgress({ profile: { units: US_UNITS, weightKg: 105 } });
  device.setOnline(false);
  await pressButton('Log weight');
  await submitWeight('233');
  await pressButton(/^Weigh-ins/);
  await pressButton(/^233 lb/);
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('233');

  await submitWeight('232,5');
  await pressButton(/^232.5 lb/);
  await pressButton('Delete weigh-in');
  expect(await screen.findByText('No weigh-ins yet')).toBeOnTheScreen();
});

test('asks before saving an implausible jump', async () => {
  await openProgress({ records: [createWeight(1, 70)] });
  await pressButton('Log weight');
  await submitWeight('79');
  await screen.findByText('79 kg: is that right?');
  await pressButton('Yes, save it');

  expect(await screen.findByLabelText(/2 weigh-ins, from 70 kg to 79 kg/)).toBeOnTheScreen();
});

test('changes the target by one step when a check-in is accepted, and not for past days', async () => {
  const daysAgo = Array.from({ length: 21 }, (_, index) => index + 1);
  const records = daysAgo.flatMap((day) => [createLoggedDay(day, 2800), createWeight(day, 70)]);
  const firstPeriod = { kcalTarget: 1651, proteinG: 112, fatG: 46, carbG: 197, waterMl: 2450 };
  const effectiveDate = getPastDate(21);
  records.push({
    type: 'targetPeriod',
    id: effectiveDate,
    data: { ...firstPeriod, effectiveDate },
  });
  await openProgress({ records });
  await pressButton('Review your weekly check-in');
  await pressButton('Use 1,851 kcal');
  await screen.findByRole('button', { name: 'View your weekly check-in' });

  const chart = screen.getByLabelText(/^Calorie chart/);
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(await screen.findByText(/2,800 of 1,651 kcal$/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(await screen.findByText('1,851')).toBeOnTheScreen();
});

test('counts a workout towards the week without raising the calorie target', async () => {
  await openProgress();
  await pressButton('Log workout');
  await pressButton('Save workout');

  expect(await screen.findByLabelText('30 of 150 active minutes this week')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(await screen.findByText('1,651')).toBeOnTheScreen();
});

test('celebrates a three-day streak once', async () => {
  const device = await openProgress({ records: [0, 1, 2].map((day) => createLoggedDay(day, 500)) });
  await screen.findByText('Taking root');
  await screen.findByRole('button', { name: /1 of 4 badges earned/ });

  await device.launch();
  await screen.findByText('Today’s small habit');
  expect(screen.queryByText('New badge')).not.toBeOnTheScreen();
});

test('keeps a swapped and ticked habit after a restart', async () => {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  const firstText = (await screen.findByRole('checkbox')).props.accessibilityLabel as string;
  await pressButton(/^Why this habit/);
  await pressButton('Swap for another');
  await waitFor(() => expect(screen.queryAllByText(firstText).length).toBe(0));
  await pressButton('Mark as done');
  await screen.findByRole('checkbox', { checked: true });

  await device.launch();
  expect(await screen.findByRole('checkbox', { checked: true })).not.toHaveAccessibleName(
    firstText,
  );
});
