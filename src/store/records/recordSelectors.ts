import {
  type DailyTotal,
  getRecordKey,
  isDatedRecordType,
  type LocalDate,
  PROFILE_RECORD_ID,
  type ProfileFields,
  type RecordIdentity,
  type RecordType,
} from '@sorrel/domain';

import type { RootState } from '../createStore';
import {
  type DateRange,
  getPartitionKey,
  listMonths,
  listPartitionKeys,
  type PartitionKey,
} from './partitionKeys';
import {
  listMemberRecords,
  listUnsyncedRecords,
  type MemberRecord,
  type StoredRecord,
} from './storedRecord';

function isInRange(date: string | undefined, { startDate, endDate }: DateRange): boolean {
  return date !== undefined && date >= startDate && date <= endDate;
}

export function selectStoredRecord(
  state: RootState,
  identity: RecordIdentity,
): StoredRecord | undefined {
  return state.records.partitions[getPartitionKey(identity)]?.[getRecordKey(identity)];
}

function selectPartitionKeys(state: RootState, type: RecordType): PartitionKey[] {
  // Every action runs the profile's selectors, so they must not scan the loaded history.
  if (!isDatedRecordType(type)) return [type];
  return Object.keys(state.records.partitions).filter((key) => key.startsWith(`${type}/`));
}

/** Returns the loaded records of `type`, sorted by date and then by id. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
  range?: DateRange,
): MemberRecord<Type>[] {
  const { partitions } = state.records;
  const partitionKeys = range ? listPartitionKeys(type, range) : selectPartitionKeys(state, type);
  const records = partitionKeys.sort().flatMap((key) => {
    const partition = partitions[key];
    return partition ? listMemberRecords<Type>(partition) : [];
  });
  return range ? records.filter(({ date }) => isInRange(date, range)) : records;
}

export function selectAreRecordsLoaded(
  state: RootState,
  type: RecordType,
  range?: DateRange,
): boolean {
  const { partitions, completeTypes } = state.records;
  if (range) return listPartitionKeys(type, range).every((key) => key in partitions);
  return isDatedRecordType(type) ? type in completeTypes : type in partitions;
}

export function selectDailyTotals(state: RootState, range: DateRange): DailyTotal[] {
  return listMonths(range)
    .flatMap((month) => state.records.monthTotals[month] ?? [])
    .filter(({ date }) => isInRange(date, range));
}

export function selectAreTotalsLoaded(state: RootState, range: DateRange): boolean {
  return listMonths(range).every((month) => month in state.records.monthTotals);
}

/** Complete, because every partition with an unsynced record is loaded at start-up. */
export function selectUnsyncedRecords(
  state: RootState,
  syncState: 'pending' | 'failed',
): StoredRecord[] {
  return Object.values(state.records.partitions)
    .flatMap((partition) => listUnsyncedRecords(partition))
    .filter((record) => record.syncState === syncState);
}

/** Returns whether the recent target periods lack the one that is in force on `date`. */
export function selectIsTargetHistoryNeeded(state: RootState, date: LocalDate): boolean {
  const [firstPeriod] = state.records.recentTargetPeriods;
  return !firstPeriod || date < firstPeriod.effectiveDate;
}

export function selectProfile(state: RootState): ProfileFields | undefined {
  return selectRecords(state, 'profile').find(({ id }) => id === PROFILE_RECORD_ID)?.data;
}

export type ProfileStatus = 'present' | 'absent' | 'unknown';

/** `absent` needs the server's confirmation, so that a new phone never replaces a profile. */
export function selectProfileStatus(state: RootState): ProfileStatus {
  if (selectProfile(state)) return 'present';
  const hasUnreadableProfile =
    selectStoredRecord(state, { type: 'profile', id: PROFILE_RECORD_ID })?.data !== undefined;
  return state.sync.hasPulledAll && !hasUnreadableProfile ? 'absent' : 'unknown';
}
