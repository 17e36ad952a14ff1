import { toLocalDate } from '@sorrel/domain';
import type { Page, Route } from 'playwright-core';
import sharp from 'sharp';

import { createOnboardedMember } from '../../support/onboardedMember';
import { PHOTO_CONSENT_RECORD } from '../../support/photoConsent';
import { pressExactButton } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';
import { createBarcodeSvg, showToCamera } from '../support/showToCamera';

const ANALYSIS_URL = /photoAnalysis\.analyze/;
/** Not a valid barcode, so that the scanner stays open. */
const UNREADABLE_MODULES = '1010001101110010011'.repeat(5);
const PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
  <rect width="1200" height="1600" fill="#a9805b"/><circle cx="600" cy="800" r="480" fill="#f4f1ea"/>
  <circle cx="600" cy="800" r="380" fill="#e8e3d8"/><circle cx="460" cy="720" r="190" fill="#fffdf6"/>
  <rect x="620" y="600" width="260" height="220" rx="70" fill="#7a4527"/>
  <g fill="#4f8a3c"><circle cx="590" cy="990" r="90"/><circle cx="720" cy="950" r="90"/></g></svg>`;

async function choosePhoto(page: Page): Promise<void> {
  const buffer = await sharp(Buffer.from(PLATE_SVG)).jpeg().toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressExactButton(page, 'Choose a photo'),
  ]);
  await chooser.setFiles({ name: 'plate.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Use photo' }).waitFor();
}

async function submitPhoto(page: Page): Promise<void> {
  await pressExactButton(page, 'Photograph a meal');
  await choosePhoto(page);
  await pressExactButton(page, 'Use photo');
}

async function dragCropCorner(page: Page, side: 'top' | 'bottom'): Promise<void> {
  const box = await page.getByRole('img', { name: /^Your photo/ }).boundingBox();
  if (!box) throw new Error('the crop image has no bounding box');
  const direction = side === 'top' ? 1 : -1;
  const x = box.x + box.width / 2 - direction * (box.width / 2 - 12);
  const y = box.y + box.height / 2 - direction * (box.height / 2 - 12);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + direction * 20, y + direction * 70, { steps: 8 });
  await page.mouse.up();
}

/** Holds the next analysis request, so that the scenario chooses its response. */
function interceptAnalysis(page: Page): Promise<Route> {
  return new Promise((resolve) => void page.route(ANALYSIS_URL, resolve, { times: 1 }));
}

function refuseAnalysis(route: Route, reason: string): Promise<void> {
  const error = { message: reason, code: -32603, data: { httpStatus: 503, reason } };
  return route.fulfill({ status: 503, json: { error } });
}

async function lookUpDigits(page: Page, digits: string): Promise<void> {
  await page.getByLabel('Barcode digits').fill(digits);
  await pressExactButton(page, 'Look up');
}

export async function capturePhotoFlow({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const food = await backend.services.catalog.matchGenericFood('White rice');
  if (!food) throw new Error('the test catalog has no match for "White rice"');
  const date = toLocalDate(backend.services.clock.now());
  const entry = {
    date,
    slot: 'lunch',
    food,
    amount: { unit: 'g', quantity: 200 },
    loggedAt: 0,
  } as const;
  const user = await createOnboardedMember(backend, {
    records: [{ type: 'foodEntry', data: entry }],
  });
  const page = await openApp({ user });
  await showToCamera(page, PLATE_SVG);
  await pressExactButton(page, 'Photograph a meal');
  await page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();
  await capture(page, 'camera');
  await pressExactButton(page, 'Take photo');
  await pressExactButton(page, 'Retake');

  await choosePhoto(page);
  await dragCropCorner(page, 'top');
  await dragCropCorner(page, 'bottom');
  await capture(page, 'crop');
  await pressExactButton(page, 'Use photo');
  await page.getByText('Estimate meals from your photos?').waitFor();
  await capture(page, 'consent');
  await pressExactButton(page, 'Not now');
  await page.getByText('Photo estimates are off').waitFor();
  await capture(page, 'consent-declined');

  await pressExactButton(page, 'Allow photo estimates');
  await pressExactButton(page, 'Allow');
  await page.getByRole('button', { name: /^Log \d foods? to/ }).waitFor();
  await capture(page, 'review');
  await pressExactButton(page, /^Edit Ginger/);
  await page.getByText('Edit food').waitFor();
  await capture(page, 'edit-item');
  await pressExactButton(page, 'Close');
  await pressExactButton(page, /^Log 4 foods/);
  await page.getByRole('button', { name: /^Ginger beef strips, .* kcal/ }).evaluate((node) => {
    node.scrollIntoView({ block: 'center' });
  });
  await capture(page, 'logged');
}

export async function capturePhotoProblems({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const user = await createOnboardedMember(backend, { records: [PHOTO_CONSENT_RECORD] });
  const page = await openApp({ user });
  const firstRequest = interceptAnalysis(page);
  await submitPhoto(page);
  await page.getByRole('button', { name: 'Discard photo' }).waitFor();
  await capture(page, 'analyzing');
  await page.getByRole('button', { name: 'Keep waiting' }).waitFor();
  await capture(page, 'slow');

  let route = await firstRequest;
  const messages = {
    timeout: /took too long/,
    malformed_reply: /didn’t add up/,
    unavailable: /unavailable right now/,
    daily_limit: /estimates in a day/,
  };
  for (const [reason, message] of Object.entries(messages)) {
    await refuseAnalysis(route, reason);
    await page.getByText(message).waitFor();
    await capture(page, reason.replace('_', '-'));
    const nextRequest = interceptAnalysis(page);
    await pressExactButton(page, 'Try again');
    route = await nextRequest;
  }
  await route.fulfill({ json: { result: { data: { items: [], isSample: false } } } });
  await page.getByText('We couldn’t see any food').waitFor();
  await capture(page, 'not-food');

  await pressExactButton(page, 'Log by hand');
  await page.getByLabel('Search foods', { exact: true }).fill('banana');
  await page
    .getByRole('button', { name: /^Banana/ })
    .first()
    .click();
  await pressExactButton(page, 'Add to meal');
  await page.getByRole('button', { name: /^Log \d foods? to/ }).waitFor();
  await capture(page, 'manual');
  await pressExactButton(page, 'Back');

  const lastRequest = interceptAnalysis(page);
  await submitPhoto(page);
  await refuseAnalysis(await lastRequest, 'not_configured');
  await page.getByText('Photo estimates aren’t set up yet').waitFor();
  await capture(page, 'not-configured');
  await pressExactButton(page, 'Back');

  await page.context().setOffline(true);
  await submitPhoto(page);
  await page.getByText('Pending until you’re online').evaluate((node) => {
    node.scrollIntoView({ block: 'end' });
  });
  await capture(page, 'pending');
  await pressExactButton(page, 'Settings');
  await page.getByText('Photo estimates', { exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-row');
}

export async function captureBarcode({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await showToCamera(page, createBarcodeSvg(UNREADABLE_MODULES));
  await pressExactButton(page, 'Scan a barcode');
  await page.getByText('Point at the barcode').waitFor();
  await capture(page, 'scanner');
  await lookUpDigits(page, '042563008124');
  await capture(page, 'invalid-digits');
  await lookUpDigits(page, '042563008123');
  await page.getByText('Honey Almond Granola').waitFor();
  await capture(page, 'barcode-found');

  await pressExactButton(page, 'Scan another');
  await page.context().setOffline(true);
  await lookUpDigits(page, '4006381333931');
  await page.getByText('No connection').waitFor();
  await capture(page, 'barcode-offline');
  await page.context().setOffline(false);
  await pressExactButton(page, 'Try again');
  await page.getByRole('button', { name: 'Save food' }).waitFor();
  await capture(page, 'barcode-miss');
}

export async function captureCameraDenied({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({
    user: await createOnboardedMember(backend),
    isCameraAllowed: false,
  });
  await pressExactButton(page, 'Photograph a meal');
  await page.getByText('The camera is off for Sorrel').waitFor();
  await capture(page, 'camera-denied');
  await page.getByRole('tab', { name: 'Barcode' }).click();
  await page.getByText(/Allow it to scan/).waitFor();
  await capture(page, 'scanner-denied');
}

export async function capturePhotoWithDraft({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const user = await createOnboardedMember(backend, { records: [PHOTO_CONSENT_RECORD] });
  const page = await openApp({ user });
  await pressExactButton(page, 'Add to Lunch');
  await page.getByLabel('Search or type a meal').fill('2 rotis, 1 glass lassi');
  await page.getByRole('button', { name: 'Log 2 foods' }).waitFor();
  await page.getByRole('tab', { name: 'Photo' }).click();
  await choosePhoto(page);
  const request = interceptAnalysis(page);
  await pressExactButton(page, 'Use photo');
  await refuseAnalysis(await request, 'timeout');
  await page.getByText(/took too long/).waitFor();
  await capture(page, 'draft-timeout');
  await pressExactButton(page, 'Try again');
  await page.getByRole('button', { name: 'Log 6 foods to lunch' }).waitFor();
  await capture(page, 'draft-review');
}
