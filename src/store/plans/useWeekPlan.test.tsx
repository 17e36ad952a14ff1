import { addLocalDays, createMealPlan, DAYS_PER_WEEK, getWeekStart } from '@sorrel/domain';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createSyncFixture, TEST_DATE } from '../../../test/support/sync/syncFixtures';
import { AccountContext } from '../account/AccountContext';
import { useWeekPlan } from './useWeekPlan';

const WEEK_START = getWeekStart(TEST_DATE);

test.each([0, 1, 2, 26])(
  'has the household size that was saved %d weeks ago',
  async (weekCount) => {
    const { phone } = await createSyncFixture();
    const plan = createMealPlan(addLocalDays(WEEK_START, -weekCount * DAYS_PER_WEEK), 4);
    await phone.actions.saveRecord('mealPlan', plan, plan.date);

    const { result } = renderHook(() => useWeekPlan(WEEK_START), {
      wrapper: ({ children }) => (
        <AccountContext value={phone.account}>
          <Provider store={phone.account.store}>{children}</Provider>
        </AccountContext>
      ),
    });

    await waitFor(() => expect(result.current.isLoading).toBe(false));
    expect(result.current.plan).toMatchObject({ date: WEEK_START, householdSize: 4 });
  },
);
