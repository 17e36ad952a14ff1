import type { Page } from 'playwright-core';

import type { TestBackend } from '../../support/backend';
import type { OpenAppOptions } from './openApp';

export interface ScenarioContext {
  /** In-process access to the data of the emulated functions, with the demo data seeded. */
  backend: TestBackend;
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Writes `screenshots/<feature>/<name>-light.png` and `<name>-dark.png`. */
  capture: (page: Page, name: string, options?: { isDragging: boolean }) => Promise<void>;
}

/** A function exported by a file in `test/browser/screenshots/`. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
