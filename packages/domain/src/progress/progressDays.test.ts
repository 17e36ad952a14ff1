import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

import { listLocalDates } from '../dates';
import { averageLoggedDays, getDefaultRangeDays, listProgressDays } from './progressDays';

const DATES = ['2027-01-01', '2027-01-02', '2027-01-03'];

/** Evaluates `expression` in another process, because a Jest test cannot change its time zone. */
function evaluateInTimeZone(timeZone: string, expression: string): unknown {
  const contents = `
    import * as dates from '../dates';
    import * as progress from './progressDays';
    console.log(JSON.stringify(${expression}));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    platform: 'node',
    write: false,
  });
  const options = { input: outputFiles[0]?.text, env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, options).toString());
}

function createStepDays(stepsByDate: Record<string, number>) {
  const stepDays = Object.entries(stepsByDate).map(([date, steps]) => ({ date, steps }));
  return listProgressDays(DATES, { totals: [], weights: [], stepDays });
}

test.each(['America/New_York', 'Pacific/Auckland'])(
  'shows a weight of 20 April on 20 April in %s',
  (timeZone) => {
    const days = evaluateInTimeZone(
      timeZone,
      `progress.listProgressDays(dates.listLocalDates('2027-04-19', 3), {
        totals: [], stepDays: [], weights: [{ date: '2027-04-20', kg: 70 }],
      })`,
    );
    expect(days).toEqual([
      { date: '2027-04-19' },
      { date: '2027-04-20', weightKg: 70 },
      { date: '2027-04-21' },
    ]);
  },
);

test.each([
  ['America/New_York', '2027-03', 17],
  ['America/New_York', '2027-11', 10],
  ['Pacific/Auckland', '2027-04', 7],
  ['America/Santiago', '2027-09', 8],
])('has seven distinct days in the daylight-saving week of %s in %s', (timeZone, month, endDay) => {
  const expectedDates = [6, 5, 4, 3, 2, 1, 0].map(
    (daysBefore) => `${month}-${String(endDay - daysBefore).padStart(2, '0')}`,
  );
  const expression = `dates.listLocalDates(progress.getRangeStart('${expectedDates.at(-1)}', 7), 7)`;
  expect(evaluateInTimeZone(timeZone, expression)).toEqual(expectedDates);
});

test('shows the highest step count of a date, not the sum', () => {
  const stepDays = [6000, 7200, 5000].map((steps) => ({ date: '2027-01-01', steps }));
  expect(listProgressDays(DATES, { totals: [], weights: [], stepDays })[0]?.steps).toBe(7200);
});

test('leaves unlogged days and the unfinished day out of an average', () => {
  const days = createStepDays({ '2027-01-01': 8000, '2027-01-03': 100 });
  expect(averageLoggedDays(days, ({ steps }) => steps, '2027-01-03')).toBe(8000);
});

test('averages the current day when it is the only one', () => {
  const days = createStepDays({ '2027-01-03': 100 });
  expect(averageLoggedDays(days, ({ steps }) => steps, '2027-01-03')).toBe(100);
});

test.each([
  ['2027-01-04', 7],
  ['2027-01-03', 30],
])('with a first weigh-in on %s, the default range on 10 January is %d days', (date, expected) => {
  const logs = { totals: [], weights: [{ date, kg: 70 }], stepDays: [] };

  expect(getDefaultRangeDays(listProgressDays(listLocalDates('2027-01-01', 10), logs))).toBe(
    expected,
  );
});
