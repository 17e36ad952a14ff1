import { type Browser, chromium } from 'playwright-core';

import { findExecutable } from '../../../dev/runner/prerequisites';

export function launchBrowser(extraArguments: readonly string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      findExecutable('chromium', 'Install Chromium, or set CHROMIUM_PATH to its executable.'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--use-fake-device-for-media-stream',
      ...extraArguments,
    ],
  });
}
