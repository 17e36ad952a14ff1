import type { Food, FoodEntry } from '@sorrel/domain';

import { InMemorySyncServer } from './InMemorySyncServer';
import { SimulatedDevice } from './SimulatedDevice';

export const TEST_DATE = '2026-04-20';

export const TEST_FOOD: Food = {
  id: 'everyday:rice-cooked',
  name: 'Rice, cooked',
  source: 'generic',
  nutrients: { kcal: 130, protein: 2.7, fat: 0.3, carbs: 28 },
  servingG: 100,
  portions: [{ label: 'cup', grams: 158 }],
};

/** Returns a lunch of 130 kcal on `TEST_DATE`. */
export function createFoodEntry(overrides: Partial<FoodEntry> = {}): FoodEntry {
  const amount = { unit: 'g', quantity: 100 } as const;
  return { date: TEST_DATE, slot: 'lunch', food: TEST_FOOD, amount, loggedAt: 0, ...overrides };
}

/** A clock that reports local noon on `TEST_DATE` until it is advanced. */
export class ManualClock {
  private time = new Date(`${TEST_DATE}T12:00:00`).getTime();

  now(): number {
    return this.time;
  }

  advanceBy(durationMs: number): void {
    this.time += durationMs;
  }
}

interface SyncFixture {
  clock: ManualClock;
  server: InMemorySyncServer;
  phone: SimulatedDevice;
  tablet: SimulatedDevice;
}

/** Returns two launched devices of one account, and their server. */
export async function createSyncFixture(): Promise<SyncFixture> {
  const clock = new ManualClock();
  const server = new InMemorySyncServer(clock);
  const phone = await new SimulatedDevice(server, clock).launch();
  const tablet = await new SimulatedDevice(server, clock).launch();
  return { clock, server, phone, tablet };
}

export async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) await device.actions.syncNow();
}
