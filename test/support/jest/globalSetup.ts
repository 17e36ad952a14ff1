import { ensureTestBackend, type LocalBackend } from '../../../dev/runner/localBackend';

declare global {
  // Jest documents globalThis as the only state that globalSetup shares with globalTeardown.
  var testBackend: LocalBackend;
}

export default async function startTestBackend(): Promise<void> {
  globalThis.testBackend = await ensureTestBackend();
}
