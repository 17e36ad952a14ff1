import { deepStrictEqual } from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { DEV_PORT_OFFSET, getPorts } from '../../dev/ports';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { runCommand } from '../../dev/runner/runCommand';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/seed/testLogins';
import { launchBrowser } from '../browser/support/launchBrowser';
import { pressButton, selectTab } from '../browser/support/pageActions';

const METRO_URL = `http://localhost:${getPorts(DEV_PORT_OFFSET).metro}`;
const METRO_READY_TEXT = 'Waiting on http';
/** Covers Metro's first bundle, which has no cache on a new machine. */
const TIMEOUT_MS = 600_000;

function waitForMetro(output: Readable): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface({ input: output })
      .on('line', (line) => {
        console.log(line);
        if (line.includes(METRO_READY_TEXT)) resolve();
      })
      .on('close', () => reject(new Error('npm run dev exited before Metro was ready')));
  });
}

/** Only a development build reports faults such as text outside `Text`, which a phone rejects. */
async function collectConsoleErrors(): Promise<string[]> {
  const errors: string[] = [];
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-US' });
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.goto(METRO_URL, { timeout: TIMEOUT_MS });
    await page.getByLabel('E-mail address').fill(TEST_LOGINS.member.email);
    await pressButton(page, 'Use a password instead');
    await page.getByLabel('Password', { exact: true }).fill(TEST_LOGIN_PASSWORD);
    await pressButton(page, 'Sign in');
    await page.getByText('Hello, Meera').waitFor({ timeout: TIMEOUT_MS });
    for (const tabName of ['Plan', 'Progress', 'Connect']) await selectTab(page, tabName);
    await page.getByRole('tab', { name: 'Community' }).waitFor();
  } finally {
    await browser.close();
  }
  return errors;
}

runCommand(async () => {
  // Its own process group, so that the interrupt reaches every child as Ctrl-C does.
  const devProcess = spawn('npm', ['run', 'dev'], {
    cwd: ROOT_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closing = once(devProcess, 'close');
  await waitForMetro(devProcess.stdout);
  try {
    deepStrictEqual(await collectConsoleErrors(), []);
  } finally {
    if (devProcess.pid) process.kill(-devProcess.pid, 'SIGINT');
    await closing;
  }
  console.log('npm run dev serves the demo member without a console error.');
});
