import fc from 'fast-check';

import {
  calculateDailyTargets,
  calculateWaterGoalMl,
  explainDailyTargets,
  projectGoalDate,
  type TargetInputs,
} from './targets';

const CURRENT_DATE = '2027-01-14';
const PROFILE: TargetInputs = {
  sex: 'female',
  birthDate: '1997-01-01',
  heightCm: 165,
  weightKg: 70,
  activity: 'moderate',
  goal: 'lose',
  weeklyRateKg: 0.5,
};

function explainTargets(overrides: Partial<TargetInputs>) {
  return explainDailyTargets({ ...PROFILE, ...overrides }, CURRENT_DATE);
}

describe('calculateDailyTargets', () => {
  test('returns 1,651 kcal and its macros for the reference profile', () => {
    expect(calculateDailyTargets(PROFILE, CURRENT_DATE)).toEqual({
      kcalTarget: 1651,
      proteinG: 112,
      fatG: 46,
      carbG: 197,
    });
  });

  test.each<[Partial<TargetInputs>, number]>([
    [{ weightKg: 65 }, 1574],
    [{ sex: 'male' }, 1909],
    [{ goal: 'keep' }, 2201],
    [{ goal: 'gain' }, 2751],
    [{ goal: 'keep', activity: 'sedentary' }, 1704],
    [{ goal: 'keep', activity: 'light' }, 1953],
    [{ goal: 'keep', activity: 'active' }, 2450],
    [{ birthDate: '1997-01-15' }, 1659],
  ])('with %j returns %i kcal', (overrides, expectedKcal) => {
    expect(explainTargets(overrides).targets.kcalTarget).toBe(expectedKcal);
  });

  test('lowers protein only as far as needed to leave 50 g of carbohydrate', () => {
    const { targets } = explainTargets({
      weightKg: 160,
      heightCm: 150,
      birthDate: '1957-01-01',
      activity: 'sedentary',
      weeklyRateKg: 1,
    });
    expect(targets).toEqual({ kcalTarget: 1332, proteinG: 199, fatG: 37, carbG: 51 });
  });

  test('keeps the floor, 50 g of carbohydrate and the energy balance for every valid profile', () => {
    const profileArbitrary = fc.record({
      sex: fc.constantFrom('female', 'male'),
      birthDate: fc.integer({ min: 1907, max: 2008 }).map((year) => `${year}-01-01`),
      heightCm: fc.integer({ min: 100, max: 250 }),
      weightKg: fc.integer({ min: 30, max: 300 }),
      activity: fc.constantFrom('sedentary', 'light', 'moderate', 'active'),
      goal: fc.constantFrom('lose', 'keep', 'gain'),
      weeklyRateKg: fc.constantFrom(0.25, 0.5, 0.75, 1),
    });
    fc.assert(
      fc.property(profileArbitrary, (profile) => {
        const { kcalTarget, proteinG, fatG, carbG } = calculateDailyTargets(profile, CURRENT_DATE);
        expect(kcalTarget).toBeGreaterThanOrEqual(1200);
        expect(carbG).toBeGreaterThanOrEqual(50);
        expect(Math.abs(4 * proteinG + 9 * fatG + 4 * carbG - kcalTarget)).toBeLessThanOrEqual(2);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('explainDailyTargets', () => {
  test('reports the requested rate above the floor', () => {
    expect(explainTargets({})).toMatchObject({
      bmrKcal: 1420.25,
      adjustmentKcal: -550,
      isFloorApplied: false,
      effectiveWeeklyRateKg: 0.5,
    });
  });

  test('reports the slower rate that the floor allows', () => {
    expect(explainTargets({ activity: 'sedentary', weeklyRateKg: 1 })).toMatchObject({
      targets: { kcalTarget: 1200 },
      isFloorApplied: true,
      effectiveWeeklyRateKg: expect.closeTo(0.458, 3),
    });
  });

  test('reports a rate of zero when expenditure is below the floor', () => {
    const explanation = explainTargets({
      weightKg: 45,
      heightCm: 145,
      birthDate: '1947-01-01',
      activity: 'sedentary',
    });
    expect(explanation.effectiveWeeklyRateKg).toBe(0);
  });
});

test('sets the water goal to 35 ml per kg', () => {
  expect(calculateWaterGoalMl(70)).toBe(2450);
});

describe('projectGoalDate', () => {
  test('adds the weeks that the remaining weight needs', () => {
    expect(projectGoalDate(-5, 0.5, CURRENT_DATE)).toBe('2027-03-25');
  });

  test('returns null for a rate of zero', () => {
    expect(projectGoalDate(-5, 0, CURRENT_DATE)).toBeNull();
  });
});
