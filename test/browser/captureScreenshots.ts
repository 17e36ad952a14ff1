import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { DEMO_PROJECT_ID, getEmulatorEnvironment } from '../../dev/emulatorEnvironment';
import { LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../dev/ports';
import { setAdminEnvironment } from '../../dev/runner/adminEnvironment';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { runCommand } from '../../dev/runner/runCommand';
import { seedDemoData } from '../../dev/seed';
import { createTestBackend } from '../support/backend';
import { launchBrowser } from './support/launchBrowser';
import { startPreviewServer } from './support/previewServer';
import { runScenario } from './support/runScenario';
import type { Scenario } from './support/Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 2;

/** Returns the scenarios whose `<feature>/<function name>` contains one of `filters`, by that name. */
async function loadScenarios(filters: string[]): Promise<Map<string, Scenario>> {
  const scenarios = new Map<string, Scenario>();
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href;
    const moduleExports = (await import(fileUrl)) as Record<string, unknown>;
    for (const [exportName, scenario] of Object.entries(moduleExports)) {
      const name = `${path.parse(fileName).name}/${exportName}`;
      const isSelected = filters.length === 0 || filters.some((filter) => name.includes(filter));
      if (isSelected && typeof scenario === 'function') scenarios.set(name, scenario as Scenario);
    }
  }
  if (scenarios.size === 0) throw new Error(`No scenario matches "${filters.join('", "')}"`);
  return scenarios;
}

runCommand(async () => {
  const { positionals: filters, values: flags } = parseArgs({
    allowPositionals: true,
    options: {
      narrow: { type: 'boolean' },
      'large-text': { type: 'boolean' },
      'skip-export': { type: 'boolean' },
    },
  });
  setAdminEnvironment(TEST_PORT_OFFSET);
  const scenarios = await loadScenarios(filters);
  const server = await startPreviewServer({ shouldExport: !flags['skip-export'] });
  const backend = createTestBackend(DEMO_PROJECT_ID);
  await seedDemoData(backend, getEmulatorEnvironment(LOOPBACK_HOST, TEST_PORT_OFFSET).functionsUrl);
  const browser = await launchBrowser();

  const outputRoot = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    flags.narrow ? 'narrow' : '',
    flags['large-text'] ? 'large-text' : '',
  );
  const viewport = flags.narrow ? NARROW_VIEWPORT : undefined;
  const fontScale = flags['large-text'] ? LARGE_FONT_SCALE : undefined;
  const failedNames: string[] = [];
  for (const [name, scenario] of scenarios) {
    const outputDirectory = path.join(outputRoot, path.dirname(name));
    const run = { name, browser, backend, outputDirectory, viewport, fontScale };
    if (!(await runScenario(scenario, run))) failedNames.push(name);
  }

  await Promise.all([browser.close(), backend.close()]);
  await server.stop();
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`);
  console.log(`Screenshots are in ${outputRoot}`);
});
