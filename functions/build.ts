import path from 'node:path';

import { buildSync } from 'esbuild';

import { getBundleOptions } from './bundleOptions';

buildSync(getBundleOptions(path.join(__dirname, 'src/index.ts'), __dirname));
