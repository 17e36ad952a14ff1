import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { TestBackend } from '../../support/backend';
import { openApp, type OpenAppOptions } from './openApp';
import type { Scenario } from './Scenario';

const SETTLE_DELAY_MS = 400;

interface ScenarioRun {
  name: string;
  browser: Browser;
  backend: TestBackend;
  outputDirectory: string;
  viewport: OpenAppOptions['viewport'];
  fontScale: OpenAppOptions['fontScale'];
}

async function captureColorSchemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Sheets and charts animate in JavaScript, which Playwright cannot fast-forward.
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: 'disabled' });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Returns whether the scenario succeeded. A failure is logged, with a screenshot of its page. */
export async function runScenario(scenario: Scenario, run: ScenarioRun): Promise<boolean> {
  const { name, browser, backend, outputDirectory, viewport, fontScale } = run;
  const pages: Page[] = [];
  try {
    await scenario({
      backend,
      async openApp(options) {
        const page = await openApp(browser, { viewport, fontScale, ...options });
        pages.push(page);
        return page;
      },
      async capture(page, imageName, options) {
        if (!options?.isDragging) await page.mouse.move(0, 0);
        await captureColorSchemes(page, path.join(outputDirectory, imageName));
      },
    });
    console.log(`passed ${name}`);
    return true;
  } catch (error) {
    const imagePath = path.join(outputDirectory, `FAILED-${path.basename(name)}.png`);
    console.error(`FAILED ${name}; see ${imagePath}\n`, error);
    await pages.at(-1)?.screenshot({ path: imagePath }).catch(console.error);
    return false;
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }
}
