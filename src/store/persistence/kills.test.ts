import { calculateDailyTotals } from '@sorrel/domain';
import fc from 'fast-check';

import {
  createFoodEntry,
  createSyncFixture,
  syncInOrder,
} from '../../../test/support/sync/syncFixtures';
import { selectDailyTotals } from '../records/recordSelectors';

const DATES = ['2026-03-02', '2026-03-31', '2026-04-20'];
const ENTRY_IDS = ['a', 'b', 'c'];

const stepArbitrary = fc.record({
  entryId: fc.constantFrom(...ENTRY_IDS),
  date: fc.constantFrom(...DATES),
  isSynced: fc.boolean(),
  /** Writes that succeed from the next launch on, which includes its recovery. */
  writeCount: fc.nat(14),
});

test('repeated kills during moves, syncs and recovery keep each entry exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }), async (steps) => {
      const { clock, phone, tablet } = await createSyncFixture();
      for (const id of ENTRY_IDS)
        await phone.actions.saveRecord('foodEntry', createFoodEntry(), id);
      await phone.account.flush();

      for (const { entryId, date, isSynced, writeCount } of steps) {
        clock.advanceBy(1000);
        await phone.relaunchAfterKill(writeCount);
        const records = await phone.actions.readRecords('foodEntry');
        expect(records.map(({ id }) => id).sort()).toEqual(ENTRY_IDS);
        await phone.actions.updateRecord(
          records.find(({ id }) => id === entryId)!,
          { date },
        );
        // A failed flush simulates the kill, after which no request is sent.
        if ((await phone.account.flush()) && isSynced) await phone.actions.syncNow();
        await phone.account.flush();
      }

      await phone.relaunchAfterKill();
      await phone.account.loader.loadMonthTotals(['2026-03', '2026-04']);
      const totals = selectDailyTotals(phone.state, { startDate: DATES[0]!, endDate: DATES[2]! });
      await syncInOrder(phone, tablet);
      const records = await tablet.actions.readRecords('foodEntry');
      expect(records.map(({ id }) => id).sort()).toEqual(ENTRY_IDS);
      expect(totals).toEqual(calculateDailyTotals(records.map(({ data }) => data)));
    }),
    { seed: 20_260_420, numRuns: 40 },
  );
});
