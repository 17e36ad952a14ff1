import type { Page } from 'playwright-core';

import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function openSettings({ openApp, backend }: ScenarioContext): Promise<Page> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await pressButton(page, 'Settings');
  return page;
}

export async function captureOverview(context: ScenarioContext) {
  const page = await openSettings(context);
  await context.capture(page, 'overview');
  for (const [rowTitle, imageName, exitLabel] of [
    ['Units', 'units', 'Close'],
    ['Appearance', 'appearance', 'Close'],
    ['Your profile', 'profile', 'Back'],
    ['Food preferences', 'food-preferences', 'Back'],
    ['Data sources', 'data-sources', 'Back'],
    ['Privacy', 'privacy', 'Back'],
  ] as const) {
    await pressButton(page, rowTitle);
    await page.getByLabel('Loading').waitFor({ state: 'hidden' });
    await context.capture(page, imageName);
    await pressButton(page, exitLabel);
  }
}

export async function captureGoalChange(context: ScenarioContext) {
  const page = await openSettings(context);
  await page.context().setOffline(true);
  await pressButton(page, 'Body and goal');
  await page.getByRole('radio', { name: '0.25 kg' }).click();
  await context.capture(page, 'goal');
  await pressButton(page, 'Back');
  await context.capture(page, 'discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await context.capture(page, 'new-targets');
  await pressButton(page, 'Use these targets');
  await context.capture(page, 'saved');
  await pressButton(page, 'Sign out');
  await context.capture(page, 'sign-out-unsynced');
}
