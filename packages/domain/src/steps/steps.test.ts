import { getStepPullRange, selectHigherSteps, stepRangeSchema } from './steps';

describe('getStepPullRange', () => {
  test.each([
    ['30 days on the first pull', undefined, '2027-03-02'],
    ['every day since the last pull, with an overlap', '2027-03-21', '2027-03-18'],
    ['at most 90 days', '2025-01-01', '2027-01-01'],
    ['recent days after the clock moved back', '2027-04-02', '2027-03-28'],
  ])('covers %s', (_name, lastPullDate, startDate) => {
    const range = getStepPullRange(lastPullDate, '2027-03-31');
    expect(stepRangeSchema.parse(range)).toEqual({ startDate, endDate: '2027-03-31' });
  });
});

describe('selectHigherSteps', () => {
  test('keeps only valid readings above the stored value', () => {
    const readings = [4000, 5000, 6000, 9_000_000].map((steps) => ({ date: '2027-01-01', steps }));
    expect(selectHigherSteps(readings, () => 5000)).toEqual([{ date: '2027-01-01', steps: 6000 }]);
  });
});
