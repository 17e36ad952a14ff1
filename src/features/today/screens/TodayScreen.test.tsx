import '@/locales/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { calculateDailyTargets, type ProfileFields } from '@sorrel/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { Provider } from 'react-redux';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';
import { AccountContext } from '@/store/account/AccountContext';
import { trackCurrentDate } from '@/store/calendar/trackCurrentDate';
import { syncSlice } from '@/store/sync/syncSlice';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { createSampleProfile } from '../../../../dev/seed/sampleMember';
import { createFakeServices } from '../../../../dev/services/createFakeServices';
import { pressByLabel } from '../../../../test/support/screenActions';
import {
  createFoodEntry,
  createSyncFixture,
  TEST_DATE,
} from '../../../../test/support/sync/syncFixtures';
import { TodayScreen } from './TodayScreen';

declare function setProcessTimeZone(timeZone: string): void;

async function renderToday(lunchGrams?: number, profileFields?: Partial<ProfileFields>) {
  const { phone, clock } = await createSyncFixture();
  const profile = createSampleProfile(TEST_DATE, profileFields);
  await phone.actions.saveProfile(profile, calculateDailyTargets(profile, TEST_DATE));
  if (lunchGrams) {
    const amount = { unit: 'g', quantity: lunchGrams } as const;
    await phone.actions.saveRecord('foodEntry', createFoodEntry({ amount }));
  }
  const onAddFood = jest.fn();
  const MealAccessory = jest.fn(() => null);
  render(
    <ServicesContext value={{ ...createFakeServices(), clock } as unknown as AppServices}>
      <ThemeProvider>
        <AccountContext value={phone.account}>
          <Provider store={phone.account.store}>
            <NavigationContainer>
              <OverlayProvider>
                <TodayScreen
                  onAddFood={onAddFood}
                  onOpenSettings={jest.fn()}
                  MealAccessory={MealAccessory}
                />
              </OverlayProvider>
            </NavigationContainer>
          </Provider>
        </AccountContext>
      </ThemeProvider>
    </ServicesContext>,
  );
  await screen.findByText('Hello, Meera');
  return { phone, clock, onAddFood, MealAccessory };
}

test('an empty day invites the first meal', async () => {
  const { onAddFood } = await renderToday();
  fireEvent.press(screen.getByText('Add your first meal'));
  expect(onAddFood).toHaveBeenCalled();
});

test('a day over target is described neutrally', async () => {
  await renderToday(1400);
  expect(screen.getByText('169')).toBeOnTheScreen();
  expect(screen.getByText('kcal over')).toBeOnTheScreen();
});

test('an amount with a decimal comma updates the ring', async () => {
  await renderToday(100);
  await pressByLabel(/^Rice, cooked/);
  await pressByLabel('cup (158 g)');
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,51');
  await pressByLabel('Save changes');
  expect(await screen.findByLabelText('Calories: 310 of 1,651 kcal')).toBeOnTheScreen();
});

test('an amount out of range is explained and cannot be saved', async () => {
  await renderToday(100);
  await pressByLabel(/^Rice, cooked/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '5001');
  expect(screen.getByText('Enter between 1 and 5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save changes')).toBeDisabled();
});

test('an entry moves to another meal', async () => {
  await renderToday(100);
  await pressByLabel(/^Rice, cooked/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Dinner' }));
  await pressByLabel('Save changes');
  expect(await screen.findByText('Dinner · 130 kcal')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await renderToday(100);
  await pressByLabel(/^Rice, cooked/);
  await pressByLabel('Delete');
  await screen.findByText('Add your first meal');
  fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByText('Lunch · 130 kcal')).toBeOnTheScreen();
});

test('water outside 50 to 1,000 ml is refused with the limits', async () => {
  await renderToday();
  await pressByLabel(/Add another amount/);
  fireEvent.changeText(await screen.findByLabelText('Another amount'), '1001');
  await pressByLabel('Add water');
  expect(screen.getByText('Enter between 50 and 1,000 ml')).toBeOnTheScreen();
});

test('a custom amount of water is entered in the member’s unit', async () => {
  await renderToday(undefined, { units: { weight: 'lb', height: 'ft_in', volume: 'fl_oz' } });
  await pressByLabel(/Add another amount/);
  fireEvent.changeText(await screen.findByLabelText('Another amount'), '12');
  await pressByLabel('Add water');
  expect(await screen.findByLabelText(/^Water: 12 fl oz of/)).toBeOnTheScreen();
});

test('adding water does not render the meals again', async () => {
  const { MealAccessory } = await renderToday(100);
  MealAccessory.mockClear();
  await pressByLabel('Add 250 ml of water');
  await screen.findByLabelText('Water: 250 ml of 2,450 ml');
  expect(MealAccessory).not.toHaveBeenCalled();
});

test('a full storage is shown', async () => {
  const { phone } = await renderToday();
  phone.storage.remainingWriteCount = 0;
  await pressByLabel('Add 250 ml of water');
  expect(await screen.findByText('This phone can’t save right now')).toBeOnTheScreen();
  await act(() => phone.account.close());
});

test.each([365, -365])(
  'a clock that is off by %i days is shown until it is corrected',
  async (dayCount) => {
    const { phone } = await renderToday();
    phone.clockSkewMs = dayCount * millisecondsInDay;
    await act(() => phone.actions.syncNow());
    expect(screen.getByText('This phone’s date looks wrong')).toBeOnTheScreen();
    phone.clockSkewMs = 0;
    await act(() => phone.actions.syncNow());
    expect(screen.queryByText('This phone’s date looks wrong')).toBeNull();
  },
);

test('a possible loss of unsynced records is shown until it is dismissed', async () => {
  const { phone } = await renderToday();
  act(
    () =>
      void phone.account.store.dispatch(syncSlice.actions.setProgress({ isLossPossible: true })),
  );
  expect(screen.getByText('Please check your latest entries')).toBeOnTheScreen();
  await pressByLabel('Dismiss');
  expect(screen.queryByText('Please check your latest entries')).toBeNull();
});

test('a new day begins empty and the previous day stays reachable', async () => {
  const { phone, clock } = await renderToday(100);
  jest.useFakeTimers();
  const stopTracking = trackCurrentDate(phone.account.store, clock);
  clock.advanceBy(millisecondsInDay);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  stopTracking();
  jest.useRealTimers();
  expect(screen.getByText('Add your first meal')).toBeOnTheScreen();

  await pressByLabel(/meals logged$/);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Lunch · 130 kcal')).toBeOnTheScreen();
});

describe('a change of time zone', () => {
  const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  afterEach(() => setProcessTimeZone(initialTimeZone));

  test('moves the current date and leaves a logged meal on its date', async () => {
    setProcessTimeZone('America/New_York');
    const { phone, clock } = await renderToday(100);
    setProcessTimeZone('Pacific/Auckland');
    act(() => trackCurrentDate(phone.account.store, clock)());
    expect(screen.getByText('Add your first meal')).toBeOnTheScreen();

    await pressByLabel(/meals logged$/);
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Lunch · 130 kcal')).toBeOnTheScreen();
  });
});
