import { addLocalDays } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';

import { createSampleDiary } from '../../dev/seed/sampleDiary';
import { FakeClock } from '../../dev/services/FakeClock';
import { scanBarcode } from '../support/camera';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { fillField, pressByLabel } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';
import { TEST_DATE } from '../support/sync/syncFixtures';

const MAX_ACTION_COUNT = 11;
const GRANOLA_BARCODE = '042563008123';

class ActionCounter {
  count = 0;

  async pressByLabel(label: string | RegExp) {
    await pressByLabel(label);
    this.count += 1;
  }

  async fillField(label: string, text: string) {
    await fillField(label, text);
    this.count += 1;
  }
}

async function expectEntries(...labels: RegExp[]) {
  for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

test(`four standard tasks take at most ${MAX_ACTION_COUNT} actions`, async () => {
  const clock = new FakeClock();
  clock.setTime(new Date(`${TEST_DATE}T08:30:00`));
  const records = createSampleDiary(addLocalDays(TEST_DATE, -1), 7);
  const user = await createOnboardedMember(sharedBackend, { records });
  await renderApp({ user, services: { clock } });
  const counter = new ActionCounter();

  await counter.pressByLabel('Add food');
  await counter.fillField('Search or type a meal', '3 idlis, 150 g paneer');
  await counter.pressByLabel('Log 2 foods');
  await expectEntries(/^Idli, 3 idlis, /);
  await expectEntries(/^Paneer, 150 g, /);

  await counter.pressByLabel(/^Log Banana to Breakfast/);
  await counter.pressByLabel(/^Log Egg to Breakfast/);
  await expectEntries(/^Banana, 1 medium, /, /^Egg, 2 large, /);

  await counter.pressByLabel('Scan a barcode');
  await scanBarcode(GRANOLA_BARCODE);
  await counter.fillField('Amount', '2');
  await counter.pressByLabel('Log 1 food');
  await expectEntries(/^Honey Almond Granola, 2 .*540 kcal/);

  await counter.pressByLabel('Add food');
  await counter.fillField('Search or type a meal', '450 kcal');
  await counter.pressByLabel('Log 1 food');
  await expectEntries(/^Quick add, 1 serving, 450 kcal/);

  expect(counter.count).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});
