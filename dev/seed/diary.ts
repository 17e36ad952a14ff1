import { getRangeStart, toLocalDate } from '@sorrel/domain';

import type { ServerContext } from '../../functions/src/context';
import { readMemberProfile } from '../../functions/src/sync';
import { createSampleDiary } from './sampleDiary';
import { createProfileRecords, createSampleProfile, saveMemberRecords } from './sampleMember';
import { TEST_LOGINS } from './testLogins';

export const DIARY_DAY_COUNT = 42;
/** Older than any edit, so that seeding again never replaces a developer's change. */
export const SEED_UPDATED_AT = 1;

const DISPLAY_NAMES = [
  [TEST_LOGINS.member.uid, 'Meera'],
  [TEST_LOGINS.coach.uid, 'Priya Nair'],
  [TEST_LOGINS.moderator.uid, 'Sam Okafor'],
] as const;

/** Gives each test login but the new one a profile, and the member a diary up to today. */
export async function seedDiaries(context: ServerContext): Promise<void> {
  const currentDate = toLocalDate(context.services.clock.now());
  const startDate = getRangeStart(currentDate, DIARY_DAY_COUNT);
  for (const [uid, displayName] of DISPLAY_NAMES) {
    if (await readMemberProfile(context.firestore, uid)) continue;
    const profile = createSampleProfile(currentDate, { displayName });
    await saveMemberRecords(context, uid, createProfileRecords(profile, currentDate, startDate));
  }
  const diary = createSampleDiary(currentDate, DIARY_DAY_COUNT);
  await saveMemberRecords(context, TEST_LOGINS.member.uid, diary, SEED_UPDATED_AT);
}
