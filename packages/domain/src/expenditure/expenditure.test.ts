import { listLocalDates } from '../dates';
import { applyProposalToProfile, createCheckIn, findNextCheckInDate } from './checkIn';
import { type EnergyBalanceDay, estimateExpenditure } from './estimateExpenditure';

const FORMULA_KCAL = 2200;

function createDays({ dayCount = 42, intakeKcal = 2000, expenditureKcal = 2500, startKg = 80 }) {
  return listLocalDates('2027-01-01', dayCount).map((date, dayIndex): EnergyBalanceDay => ({
    date,
    loggedKcal: intakeKcal,
    loggedSlotCount: 3,
    weightKg: startKg + (dayIndex * (intakeKcal - expenditureKcal)) / 7700,
  }));
}

function replaceEvery(interval: number, changes: Partial<EnergyBalanceDay>) {
  return createDays({}).map((day, index) =>
    index % interval === 0 ? { ...day, ...changes } : day,
  );
}

function calculateError(days: EnergyBalanceDay[]) {
  return Math.abs(estimateExpenditure(days, FORMULA_KCAL).kcal - 2500);
}

describe('estimateExpenditure', () => {
  test('returns the formula without data', () => {
    expect(estimateExpenditure([], FORMULA_KCAL).kcal).toBe(FORMULA_KCAL);
  });

  test('moves from the formula to the measured value as days accumulate', () => {
    const errors = [3, 14, 42].map((dayCount) => calculateError(createDays({ dayCount })));
    expect(errors[0]).toBeGreaterThan(280);
    expect(errors[1]).toBeLessThan(200);
    expect(errors[2]).toBeLessThan(30);
  });

  test.each([
    ['unlogged days', replaceEvery(3, { loggedKcal: 0, loggedSlotCount: 0 })],
    ['half-logged days', replaceEvery(3, { loggedKcal: 900, loggedSlotCount: 2 })],
    ['mostly half-logged days', replaceEvery(2, { loggedKcal: 700, loggedSlotCount: 1 })],
    ['mistyped servings', replaceEvery(20, { loggedKcal: 14_000 })],
    ['mistyped weights, including the first', replaceEvery(10, { weightKg: 180 })],
    ['missing weigh-ins', replaceEvery(2, { weightKg: undefined })],
  ])('withstands %s', (_name, days) => {
    expect(calculateError(days)).toBeLessThan(50);
  });

  test('discounts the water that a new diet loses in its first week', () => {
    const unloggedDays = listLocalDates('2026-12-11', 21).map((date) => ({
      date,
      loggedKcal: 0,
      loggedSlotCount: 0,
    }));
    const dietDays = createDays({
      dayCount: 21,
      intakeKcal: 1700,
      expenditureKcal: FORMULA_KCAL,
    }).map((day, index) => ({
      ...day,
      weightKg: (day.weightKg ?? 0) + 1.5 * Math.exp(-index / 3),
    }));
    const { kcal } = estimateExpenditure([...unloggedDays, ...dietDays], FORMULA_KCAL);
    expect(kcal - FORMULA_KCAL).toBeLessThan(150);
  });

  function addWaterSwings(amplitudeKg: number) {
    return createDays({}).map((day, index) => ({
      ...day,
      weightKg: (day.weightKg ?? 0) + amplitudeKg * Math.sin((2 * Math.PI * index) / 28),
    }));
  }

  test('states a larger uncertainty for a member whose water weight swings for weeks', () => {
    const steady = estimateExpenditure(addWaterSwings(0), FORMULA_KCAL);
    const swinging = estimateExpenditure(addWaterSwings(1.5), FORMULA_KCAL);
    expect(swinging.uncertaintyKcal).toBeGreaterThan(1.3 * steady.uncertaintyKcal);
  });

  test('states a larger uncertainty when many days are unlogged', () => {
    const logged = estimateExpenditure(createDays({}), FORMULA_KCAL);
    const unloggedDays = replaceEvery(2, { loggedKcal: 0, loggedSlotCount: 0 });
    const { uncertaintyKcal } = estimateExpenditure(unloggedDays, FORMULA_KCAL);
    expect(uncertaintyKcal).toBeGreaterThan(1.5 * logged.uncertaintyKcal);
  });

  test('treats one meal a day as complete when that is the usual pattern', () => {
    expect(calculateError(replaceEvery(1, { loggedSlotCount: 1 }))).toBeLessThan(30);
  });

  test('keeps the formula when only a small breakfast is ever logged', () => {
    const days = replaceEvery(1, { loggedKcal: 350, loggedSlotCount: 1 });
    expect(estimateExpenditure(days, FORMULA_KCAL).kcal).toBe(FORMULA_KCAL);
  });
});

describe('createCheckIn', () => {
  const profile = {
    sex: 'female',
    birthDate: '1996-06-01',
    heightCm: 165,
    weightKg: 80,
    activity: 'light',
    goal: 'lose',
    weeklyRateKg: 0.5,
    targetWeightKg: 65,
  } as const;

  function runCheckIn(days: EnergyBalanceDay[], kcalTarget: number, changes = {}) {
    return createCheckIn(days, { ...profile, ...changes }, kcalTarget, days.at(-1)?.date ?? '');
  }

  test('proposes nothing with fewer than seven complete days', () => {
    expect(runCheckIn(createDays({ dayCount: 7 }), 1600)).toMatchObject({
      outcome: 'insufficient_data',
      hasEnoughMeals: false,
    });
  });

  test('proposes nothing when the last weigh-in is over two weeks old', () => {
    const days = createDays({}).map((day, index) =>
      index > 20 ? { ...day, weightKg: undefined } : day,
    );
    expect(runCheckIn(days, 1600)).toMatchObject({
      outcome: 'insufficient_data',
      hasEnoughWeights: false,
    });
  });

  test.each([
    [1500, 1700],
    [2600, 2400],
  ])('moves a target of %i by at most 200 kcal', (currentKcal, expectedKcal) => {
    expect(runCheckIn(createDays({}), currentKcal)).toMatchObject({
      outcome: 'adjust',
      proposal: { targets: { kcalTarget: expectedKcal }, isStepLimited: true },
    });
  });

  test('never proposes less than 1,200 kcal', () => {
    const days = createDays({ intakeKcal: 1400, expenditureKcal: 1500 });
    expect(runCheckIn(days, 1300)).toMatchObject({
      proposal: { targets: { kcalTarget: 1200 }, isFloorApplied: true },
    });
  });

  test('leaves a target that already fits', () => {
    expect(runCheckIn(createDays({}), 1925).outcome).toBe('unchanged');
  });

  test('offers a step towards maintenance at the goal weight', () => {
    expect(runCheckIn(createDays({}), 1950, { targetWeightKg: 78 })).toMatchObject({
      outcome: 'goal_reached',
      proposal: { changeKcal: 200 },
    });
  });

  test.each([
    ['lose', 'adjust', 70.04, { goal: 'lose', weightKg: 70, targetWeightKg: 65 }],
    ['lose', 'goal_reached', 65.6, { goal: 'keep', weightKg: 65, targetWeightKg: 65 }],
    ['lose', 'goal_reached', 63, { goal: 'keep', weightKg: 63, targetWeightKg: 63 }],
    ['gain', 'goal_reached', 64.4, { goal: 'keep', weightKg: 65, targetWeightKg: 65 }],
    ['keep', 'adjust', 67, { goal: 'keep', targetWeightKg: 65 }],
  ] as const)(
    'updates a %s profile for %s at a trend of %d kg',
    (goal, outcome, trendKg, expected) => {
      expect(applyProposalToProfile({ ...profile, goal }, outcome, trendKg)).toMatchObject(
        expected,
      );
    },
  );
});

describe('findNextCheckInDate', () => {
  const lastCheckIn = {
    date: '2027-01-04',
    outcome: 'adjust',
    decision: 'accepted',
    expenditureKcal: 2100,
  } as const;

  test('allows one answer a week', () => {
    expect(findNextCheckInDate(lastCheckIn, 'adjust', '2027-01-10')).toBe('2027-01-11');
    expect(findNextCheckInDate(lastCheckIn, 'adjust', '2027-01-11')).toBeUndefined();
  });

  test('does not make the member wait to keep a reached goal', () => {
    expect(findNextCheckInDate(lastCheckIn, 'goal_reached', '2027-01-05')).toBeUndefined();
  });
});
