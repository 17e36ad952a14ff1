import { addLocalDays, toLocalDate } from '@sorrel/domain';
import type { Page } from 'playwright-core';

import { createMealRecords, createSampleDiary } from '../../../dev/seed/sampleDiary';
import type { SeedRecord } from '../../../dev/seed/sampleMember';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function openProgress(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByText('Weekly check-in', { exact: true }).waitFor();
}

async function scrollToChart(page: Page, name: RegExp): Promise<void> {
  await page.getByLabel(name).evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

function createWeight(date: string, kg: number): SeedRecord {
  return { type: 'weightEntry', id: date, data: { date, kg } };
}

export async function captureCharts({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await page.getByText('Today’s small habit').waitFor();
  await capture(page, 'today-cards');
  await pressButton(page, /^Why this habit/);
  await page.getByText('Why this one').waitFor();
  await capture(page, 'habit');
  await pressButton(page, 'Close');

  await openProgress(page);
  await capture(page, '30-days');
  await scrollToChart(page, /^Macro chart/);
  await capture(page, '30-days-lower');
  await page.getByRole('tab', { name: '7 days' }).click();
  await page.getByLabel(/^Step chart/).click();
  await scrollToChart(page, /^Step chart/);
  await capture(page, '7-days-readout');
  await page.getByRole('tab', { name: '90 days' }).click();
  await page.getByLabel(/^Weight chart/).click();
  await capture(page, '90-days-readout');
}

export async function captureDetails({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await openProgress(page);
  const destinations = [
    [/your weekly check-in/, 'check-in'],
    [/^Weigh-ins/, 'weigh-ins'],
    [/^Streak and badges/, 'badges'],
    ['See workouts', 'workouts'],
    ['Log workout', 'log-workout'],
  ] as const;
  for (const [buttonName, screenshotName] of destinations) {
    await pressButton(page, buttonName);
    await capture(page, screenshotName);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Log weight');
  await page.getByLabel('Weight', { exact: true }).fill('680');
  await pressButton(page, 'Save weight');
  await capture(page, 'log-weight-error');
  await page.getByLabel('Weight', { exact: true }).fill('86');
  await pressButton(page, 'Save weight');
  await page.getByText(/is that right/).waitFor();
  await capture(page, 'log-weight-jump');
}

export async function captureEmpty({ backend, openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await openProgress(page);
  await capture(page, 'empty');
  await scrollToChart(page, /^Step chart/);
  await capture(page, 'empty-lower');
  await pressButton(page, /your weekly check-in/);
  await capture(page, 'check-in-insufficient');
  await pressButton(page, 'Back');
  await pressButton(page, /^Weigh-ins/);
  await capture(page, 'weigh-ins-empty');
}

export async function captureSparse({ backend, openApp, capture }: ScenarioContext): Promise<void> {
  const today = toLocalDate(backend.services.clock.now());
  const records = [
    ...[0, -1, -2].flatMap((offset) => createMealRecords(addLocalDays(today, offset), 'lunch')),
    createWeight(addLocalDays(today, -22), 70.8),
    createWeight(today, 69.6),
  ];
  const profile = { units: { weight: 'lb', height: 'ft_in', volume: 'fl_oz' } } as const;
  const page = await openApp({ user: await createOnboardedMember(backend, { records, profile }) });
  await page.getByText('New badge').waitFor();
  await capture(page, 'celebration');
  await page.getByText('New badge').waitFor({ state: 'hidden' });
  await openProgress(page);
  await capture(page, 'sparse');
  await page.getByRole('tab', { name: '7 days' }).click();
  await capture(page, 'one-point');
}

export async function captureGoalReached(context: ScenarioContext): Promise<void> {
  const { backend, openApp, capture } = context;
  const records = createSampleDiary(toLocalDate(backend.services.clock.now()), 42);
  const profile = { targetWeightKg: 68.5 };
  const page = await openApp({ user: await createOnboardedMember(backend, { records, profile }) });
  await page.getByText('Goal reached').click();
  await openProgress(page);
  await capture(page, 'goal-reached');
  await pressButton(page, /your weekly check-in/);
  await capture(page, 'check-in-keep');
}
