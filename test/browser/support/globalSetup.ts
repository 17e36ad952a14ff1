import { startPreviewServer } from './previewServer';

export default async function startPreview(): Promise<void> {
  globalThis.testBackend = await startPreviewServer();
}
