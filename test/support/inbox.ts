import { setTimeout as sleep } from 'node:timers/promises';

import { getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../dev/ports';
import type { ReceivedMail } from '../../dev/runner/mailServer';

const INBOX_URL = `http://${LOOPBACK_HOST}:${getPorts(TEST_PORT_OFFSET).inbox}`;
const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Waits for the mail at `mailIndex` among those that the emulated functions sent to `recipient`. */
async function waitForMail(recipient: string, mailIndex = 0): Promise<ReceivedMail> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${INBOX_URL}/?to=${encodeURIComponent(recipient)}`);
    const mail = ((await response.json()) as ReceivedMail[])[mailIndex];
    if (mail) return mail;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`mail ${mailIndex} to ${recipient} did not arrive within ${MAIL_TIMEOUT_MS} ms`);
}

export async function waitForMailedCode(recipient: string, mailIndex = 0): Promise<string> {
  const { text } = await waitForMail(recipient, mailIndex);
  const code = /\d{6}/.exec(text)?.[0];
  if (!code) throw new Error(`mail ${mailIndex} to ${recipient} contains no six-digit code`);
  return code;
}
