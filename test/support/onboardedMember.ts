import { type ProfileFields, toLocalDate } from '@sorrel/domain';

import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
  type SeedRecord,
} from '../../dev/seed/sampleMember';
import type { TestBackend, TestUser } from './backend';

type OnboardedMemberOptions = Parameters<TestBackend['createTestUser']>[0] & {
  profile?: Partial<ProfileFields>;
  records?: readonly SeedRecord[];
};

/** Creates an account with a profile and targets on the server, so that the app opens on Today. */
export async function createOnboardedMember(
  backend: TestBackend,
  { profile, records = [], ...userOptions }: OnboardedMemberOptions = {},
): Promise<TestUser> {
  const user = await backend.createTestUser(userOptions);
  const currentDate = toLocalDate(backend.services.clock.now());
  await saveMemberRecords(backend, user.uid, [
    ...createProfileRecords(createSampleProfile(currentDate, profile), currentDate),
    ...records,
  ]);
  return user;
}
