export default async function stopTestBackend(): Promise<void> {
  await globalThis.testBackend.stop();
}
