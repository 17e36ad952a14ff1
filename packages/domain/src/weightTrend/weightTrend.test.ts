import { listLocalDates } from '../dates';
import { hasReachedGoalWeight, projectWeightGoal } from './goalProgress';
import { findConflictingWeight } from './weightOutliers';
import { calculateWeightTrend } from './weightTrend';

function createReadings(weightsKg: number[]) {
  return listLocalDates('2027-01-01', weightsKg.length).map((date, index) => ({
    date,
    kg: weightsKg[index] ?? 0,
  }));
}

const fallingReadings = createReadings(
  Array.from({ length: 29 }, (_, index) => 72 - index / 14 + (index % 2 ? 0.3 : -0.3)),
);

describe('calculateWeightTrend', () => {
  test('returns a single reading as its own trend, without a rate', () => {
    const readings = createReadings([70]);
    expect(calculateWeightTrend(readings)).toEqual({ points: readings });
  });

  test('follows a steady loss through daily noise without lagging', () => {
    const { points, weeklyChangeKg } = calculateWeightTrend(fallingReadings);
    expect(points.at(-1)?.kg).toBeCloseTo(70, 0);
    expect(weeklyChangeKg).toBeCloseTo(-0.5, 1);
  });

  test('ignores a mistyped weight', () => {
    const { points } = calculateWeightTrend(createReadings([70, 70, 70, 70, 170]));
    expect(Math.max(...points.map(({ kg }) => kg))).toBeCloseTo(70);
  });
});

describe('findConflictingWeight', () => {
  const readings = createReadings([70]);

  test('reports a jump of 7 kg in a day', () => {
    expect(findConflictingWeight(readings, { date: '2027-01-02', kg: 77 })).toEqual(readings[0]);
  });

  test('accepts the same change over three months', () => {
    expect(findConflictingWeight(readings, { date: '2027-04-01', kg: 77 })).toBeUndefined();
  });

  test('does not compare a correction with the reading that it replaces', () => {
    expect(findConflictingWeight(readings, { date: '2027-01-01', kg: 90 })).toBeUndefined();
  });
});

describe('goal progress', () => {
  const profile = { goal: 'lose', weightKg: 72, targetWeightKg: 65, weeklyRateKg: 1 } as const;

  test('does not reach the goal through a mistyped weight', () => {
    expect(hasReachedGoalWeight(profile, createReadings([70, 70, 70, 60]))).toBe(false);
  });

  test('reaches a gain goal from below', () => {
    const gainProfile = { goal: 'gain', targetWeightKg: 65 } as const;
    expect(hasReachedGoalWeight(gainProfile, createReadings([64.5, 65]))).toBe(true);
  });

  test('projects from the measured rate when there is one', () => {
    expect(projectWeightGoal(profile, fallingReadings, '2027-01-29')).toMatchObject({
      basis: 'trend',
      date: expect.stringMatching(/^2027-04/),
    });
  });

  test('stays reached after one heavier morning', () => {
    const readings = createReadings([65, 64.8, 64.7, 64.6, 64.5, 64.6, 65.3]);
    expect(hasReachedGoalWeight(profile, readings)).toBe(true);
  });

  test('does not project from a rate that is two months old', () => {
    expect(projectWeightGoal(profile, fallingReadings, '2027-03-29')).toMatchObject({
      basis: 'plan',
    });
  });

  test('projects from the chosen rate without readings', () => {
    expect(projectWeightGoal(profile, [], '2027-01-01')).toMatchObject({
      basis: 'plan',
      date: '2027-02-19',
    });
  });
});
