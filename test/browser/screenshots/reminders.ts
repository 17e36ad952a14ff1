import { toTimeOfDay } from '@sorrel/domain';

import { createOnboardedMember } from '../../support/onboardedMember';
import type { ScenarioContext } from '../support/Scenario';

export async function captureReminders(context: ScenarioContext): Promise<void> {
  const { backend, openApp, capture } = context;
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await page.getByRole('button', { name: /settings/i }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await capture(page, 'off');
  await page.getByRole('switch', { name: 'Water' }).click();
  await page.getByRole('switch', { name: 'Lunch' }).click();
  await capture(page, 'on');
}

export async function captureDenied({ backend, openApp, capture }: ScenarioContext): Promise<void> {
  const times = [toTimeOfDay(backend.services.clock.now())];
  const page = await openApp({
    user: await createOnboardedMember(backend, {
      records: [{ type: 'reminder', id: 'lunch', data: { topic: 'lunch', times, enabled: true } }],
    }),
    configure: () => void Object.assign(devServices.push, { permission: 'denied' }),
  });
  await page.getByText('Lunchtime').waitFor();
  await capture(page, 'due');
  await page.getByRole('button', { name: /settings/i }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await capture(page, 'denied');
}
