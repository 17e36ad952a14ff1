import { createSyncFixture } from '../../../test/support/sync/syncFixtures';
import { loadLatestMonths } from './latestRecords';

const DATES = ['2019-01-05', '2020-06-01', '2020-06-30', '2022-12-31'];

async function relaunchWithWeights() {
  const { phone } = await createSyncFixture();
  await phone.actions.writeRecords(
    DATES.map((date) => ({ type: 'weightEntry', id: date, data: { date, kg: 70 } })),
  );
  await phone.actions.syncNow();
  await phone.account.close();
  return phone.launch();
}

test('loads whole months across gaps, and none beyond the requested count', async () => {
  const phone = await relaunchWithWeights();
  await loadLatestMonths(phone.account, 'weightEntry', 2);

  const keys = Object.keys(phone.state.records.partitions);
  expect(keys.filter((key) => key.startsWith('weightEntry/')).sort()).toEqual([
    'weightEntry/2020-06',
    'weightEntry/2022-12',
  ]);
});

test('skips a month whose records are all deleted', async () => {
  const phone = await relaunchWithWeights();
  await phone.actions.deleteRecord({ type: 'weightEntry', id: '2022-12-31', date: '2022-12-31' });

  expect(await loadLatestMonths(phone.account, 'weightEntry', 1)).toBe('2020-06');
  await phone.account.close();
});

test('covers every date when the history is shorter than the requested count', async () => {
  const phone = await relaunchWithWeights();

  expect(await loadLatestMonths(phone.account, 'weightEntry', DATES.length + 1)).toBe('');
});
