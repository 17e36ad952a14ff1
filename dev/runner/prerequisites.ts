import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of `command` on PATH, or throws an error that ends with `installHint`. */
export function findExecutable(command: string, installHint: string): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory: string) => path.join(directory, command))
    .find(isExecutable);
  if (!executablePath) throw new Error(`${command} was not found on PATH. ${installHint}`);
  return executablePath;
}

export function isPortAvailable(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsAvailable(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortAvailable(host, port)) continue;
    throw new Error(
      `Port ${port} (${name}) is in use. Stop its process, or set SORREL_PORT_OFFSET=100 to shift every port.`,
    );
  }
}
