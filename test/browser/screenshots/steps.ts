import { createOnboardedMember } from '../../support/onboardedMember';
import type { ScenarioContext } from '../support/Scenario';

export async function captureSources({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({
    user: await createOnboardedMember(backend),
    configure: () => {
      Object.assign(devServices.deviceSteps, { promptResult: 'denied' });
      Object.assign(devServices.fitbitSteps, { isOffered: true });
    },
  });
  await page.getByRole('button', { name: /steps\. Add steps/ }).click();
  await page.getByText('Fitbit').waitFor();
  await capture(page, 'disconnected');

  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await page.getByText('Sorrel can’t read Apple Health').waitFor();
  await capture(page, 'denied');
  await page.getByRole('button', { name: /^Step goal/ }).click();
  await page.getByRole('button', { name: 'Save goal' }).waitFor();
  await capture(page, 'goal');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByLabel('Type your steps').fill('5,000');
  await page.getByRole('button', { name: 'Save steps' }).click();
  await capture(page, 'today-reconnect');
}
