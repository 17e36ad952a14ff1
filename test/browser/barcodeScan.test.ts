import type { Browser } from 'playwright-core';

import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { pressButton, waitForText } from './support/pageActions';
import { createBarcodeSvg, showToCamera } from './support/showToCamera';

/** The bars of UPC-A 042563008123, the test catalog's granola. */
const GRANOLA_MODULES =
  '10100011010100011001001101100010101111011110101010111001011100101001000110011011011001000010101';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('decodes a barcode from the camera image and logs its product', async () => {
  const page = await openApp(browser, { user: await createOnboardedMember(sharedBackend) });
  await showToCamera(page, createBarcodeSvg(GRANOLA_MODULES));

  await pressButton(page, 'Scan a barcode');
  await pressButton(page, 'Log 1 food');

  await expect(waitForText(page, 'Honey Almond Granola logged')).resolves.toBeUndefined();
});
