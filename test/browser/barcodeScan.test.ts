import type { Browser } from 'playwright-core';

import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { pressButton, waitForText } from './support/pageActions';

/** The bars of UPC-A 042563008123, the test catalog's granola. */
const GRANOLA_MODULES =
  '10100011010100011001001101100010101111011110101010111001011100101001000110011011011001000010101';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

/** Runs in the page. */
function showBarcodeToCamera(modules: string) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const context = canvas.getContext('2d')!;
  // A canvas stream has a new frame only after the canvas is drawn on.
  setInterval(() => {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'black';
    [...modules].forEach((bit, index) => {
      if (bit === '1') context.fillRect(130 + 4 * index, 140, 4, 200);
    });
  }, 100);
  navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
}

test('decodes a barcode from the camera image and logs its product', async () => {
  const page = await openApp(browser, { user: await createOnboardedMember(sharedBackend) });
  await page.evaluate(showBarcodeToCamera, GRANOLA_MODULES);

  await pressButton(page, 'Scan a barcode');
  await pressButton(page, 'Log 1 food');

  await expect(waitForText(page, 'Honey Almond Granola logged')).resolves.toBeUndefined();
});
