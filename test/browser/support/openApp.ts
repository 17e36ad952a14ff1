import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { AppServices } from '@/services/AppServices';

import { getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../../dev/ports';
import { ROOT_DIRECTORY } from '../../../dev/runner/paths';
import { TEST_LOGIN_PASSWORD } from '../../../dev/seed/testLogins';
import type { FakeServices } from '../../../dev/services/createFakeServices';

declare global {
  /** The preview's services. Defined only in the page, so use it inside `page.evaluate`. */
  const devServices: AppServices & FakeServices;
}

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${getPorts(TEST_PORT_OFFSET).metro}`;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
const BARCODE_READER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
);

export interface OpenAppOptions {
  /** The account to sign in as. Without it the app opens signed out. */
  user?: { email: string };
  /** Runs in the page before sign-in, to set up `devServices`. It can capture no variable. */
  configure?: () => unknown;
  isCameraAllowed?: boolean;
  viewport?: { width: number; height: number };
  /** The system's text size; 2 is 200%. */
  fontScale?: number;
}

/** Opens the preview on a new device: a browser context with empty storage. */
export async function openApp(browser: Browser, options: OpenAppOptions = {}): Promise<Page> {
  const { user, configure, isCameraAllowed = true, viewport = PHONE_VIEWPORT } = options;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    reducedMotion: 'reduce',
    permissions: isCameraAllowed ? ['camera'] : [],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Only expo-camera leaves the local host: it loads its barcode reader from a CDN.
  await context.route(
    (url) => url.protocol === 'https:',
    (route) =>
      route.request().url().endsWith('zxing_reader.wasm')
        ? route.fulfill({ path: BARCODE_READER_PATH })
        : route.abort(),
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Uncaught in the page: ${error.stack}`));
  page.on('console', (message) => {
    const isNetworkError = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkError) console.error(message.text());
  });
  await page.goto(`${PREVIEW_URL}/?fontScale=${options.fontScale ?? 1}`);
  if (configure) await page.evaluate(configure);
  if (user) {
    await page.evaluate(
      ({ email, password }) => devServices.auth.signInWithPassword(email, password),
      { email: user.email, password: TEST_LOGIN_PASSWORD },
    );
  }
  return page;
}
