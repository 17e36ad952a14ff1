import {
  calculateDailyTargets,
  calculateWaterGoalMl,
  type LocalDate,
  MAX_PUSH_RECORD_COUNT,
  PROFILE_RECORD_ID,
  type ProfileFields,
  type RecordData,
  type RecordEnvelope,
  type RecordType,
} from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/context';
import { pushRecords } from '../../functions/src/sync/pushRecords';

/** Without `id` the record gets a UUID. */
export type SeedRecord = {
  [Type in RecordType]: { type: Type; id?: string; data: RecordData<Type> };
}[RecordType];

/** Returns a 30-year-old member whose daily target is 1,651 kcal. */
export function createSampleProfile(
  currentDate: LocalDate,
  overrides: Partial<ProfileFields> = {},
): ProfileFields {
  return {
    displayName: 'Meera',
    sex: 'female',
    birthDate: `${Number(currentDate.slice(0, 4)) - 30}-01-01`,
    heightCm: 165,
    weightKg: 70,
    activity: 'moderate',
    goal: 'lose',
    targetWeightKg: 65,
    weeklyRateKg: 0.5,
    cuisines: ['indian', 'mediterranean'],
    restrictions: [],
    units: { weight: 'kg', height: 'cm', volume: 'ml' },
    termsAcceptedAt: 0,
    ...overrides,
  };
}

/** Returns the profile and the targets that onboarding saves, as of `effectiveDate`. */
export function createProfileRecords(
  profile: ProfileFields,
  currentDate: LocalDate,
  effectiveDate = currentDate,
): SeedRecord[] {
  const targets = calculateDailyTargets(profile, currentDate);
  const waterMl = calculateWaterGoalMl(profile.weightKg);
  return [
    { type: 'targetPeriod', id: effectiveDate, data: { ...targets, effectiveDate, waterMl } },
    { type: 'profile', id: PROFILE_RECORD_ID, data: profile },
  ];
}

export function toSeedEnvelope(
  { type, id = randomUUID(), data }: SeedRecord,
  updatedAt: number,
): RecordEnvelope {
  const date = 'date' in data ? data.date : undefined;
  return { type, id, date, updatedAt, deviceId: 'seed', data };
}

/** Stores `records` on the server as if another device of the member had pushed them. */
export async function saveMemberRecords(
  context: ServerContext,
  uid: string,
  records: readonly SeedRecord[],
  updatedAt = context.services.clock.now(),
): Promise<void> {
  const envelopes = records.map((record) => toSeedEnvelope(record, updatedAt));
  for (let startIndex = 0; startIndex < envelopes.length; startIndex += MAX_PUSH_RECORD_COUNT) {
    const batch = envelopes.slice(startIndex, startIndex + MAX_PUSH_RECORD_COUNT);
    const { results } = await pushRecords(context, uid, batch);
    const rejectedRecord = batch.find((_, index) => results[index]?.status === 'rejected');
    if (rejectedRecord) throw new Error(`seed record of type "${rejectedRecord.type}" is invalid`);
  }
}
