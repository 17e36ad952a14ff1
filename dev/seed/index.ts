import type { ServerContext } from '../../functions/src/context';
import { seedAccounts } from './accounts';
import { seedActivity } from './activity';
import { seedClasses } from './classes';
import { seedClients } from './clients';
import { seedCoaches } from './coaches';
import { seedCommunity } from './community';
import { seedDiaries } from './diary';
import { seedPlans } from './plans';

/** Runs at every start, so it must neither duplicate its data nor undo a developer's changes. */
type Seeder = (context: ServerContext, functionsUrl: string) => Promise<void>;

/** In dependency order. */
const SEEDERS: Seeder[] = [
  // Every other seeder refers to these accounts.
  seedAccounts,
  seedDiaries,
  seedActivity,
  seedPlans,
  seedCoaches,
  seedClients,
  seedClasses,
  seedCommunity,
];

export async function seedDemoData(context: ServerContext, functionsUrl: string): Promise<void> {
  for (const runSeeder of SEEDERS) await runSeeder(context, functionsUrl);
}
