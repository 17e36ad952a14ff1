import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import serveStatic from 'serve-static';

import { getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../../dev/ports';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../dev/runner/expoCli';
import { ensureTestBackend, type LocalBackend } from '../../../dev/runner/localBackend';
import { DEV_DIRECTORY } from '../../../dev/runner/paths';

const PREVIEW_PORT = getPorts(TEST_PORT_OFFSET).metro;

async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
    { cwd: DEV_DIRECTORY, env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' } },
  );
}

/** Serves a static web build of the dev entry, together with the test backend. */
export async function startPreviewServer({ shouldExport = true } = {}): Promise<LocalBackend> {
  const [backend] = await Promise.all([ensureTestBackend(), shouldExport && exportPreview()]);
  const serveFile = serveStatic(path.join(DEV_DIRECTORY, 'dist'), { dotfiles: 'allow' });
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(PREVIEW_PORT, LOOPBACK_HOST), 'listening');
  return {
    async stop() {
      server.close();
      await backend.stop();
    },
  };
}
