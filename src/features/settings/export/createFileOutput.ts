import type { FileStorage } from '@/services/fileStorage/FileStorage';

import type { ExportOutput } from './ExportOutput';

/** A timer can wait for the next frame, so yielding after every short slice would waste seconds. */
const YIELD_INTERVAL_MS = 12;

/** Lets touches and rendering run, which a chain of resolved promises does not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Appends to the file at `path`, which has to exist, until `signal` aborts. */
export function createFileOutput(
  fileStorage: FileStorage,
  path: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ExportOutput {
  let lastYieldTime = performance.now();

  function assertNotAborted(): void {
    if (signal.aborted) throw new Error('export was aborted');
  }

  return {
    async appendText(text) {
      assertNotAborted();
      await fileStorage.appendText(path, text);
    },
    async appendBytes(bytes) {
      assertNotAborted();
      await fileStorage.appendBytes(path, bytes);
    },
    async reportProgress(fraction) {
      assertNotAborted();
      onProgress(fraction);
      if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    },
  };
}
