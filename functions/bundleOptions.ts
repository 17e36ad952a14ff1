import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** Bundles the workspace's own code; the deployment installs `dependencies` from the registry. */
export function getBundleOptions(entryPath: string, packageDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // jose ships only ES modules, which the Functions runtime cannot require.
    external: Object.keys(dependencies).filter((name) => name !== 'jose'),
  };
}
