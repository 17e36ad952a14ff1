import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import {
  addLocalDays,
  calculateDailyTotals,
  type DailyTotal,
  type RecordType,
  type TargetPeriod,
} from '@sorrel/domain';

import { createDayMask, type LoggedDayMasks } from './loggedDays';
import { getPartitionKey, type Month, parsePartitionKey, type PartitionKey } from './partitionKeys';
import { listMemberRecords, type Partition } from './storedRecord';

export interface RecordsState {
  /** The loaded partitions. A loaded partition without records is `{}`. */
  partitions: Record<PartitionKey, Partition>;
  /** The types of which every partition is loaded. */
  completeTypes: Partial<Record<RecordType, true>>;
  /** The loaded months of the index that is derived from food entries. */
  monthTotals: Record<Month, DailyTotal[]>;
  loggedDayMasks: LoggedDayMasks;
  /** The end of the target history, so that Today and the charts need not read all of it. */
  recentTargetPeriods: TargetPeriod[];
}

type StartUpIndex = Pick<RecordsState, 'loggedDayMasks' | 'recentTargetPeriods'>;

/** The range of the longest chart. */
const RECENT_TARGET_DAY_COUNT = 90;

const initialState: RecordsState = {
  partitions: {},
  completeTypes: {},
  monthTotals: {},
  loggedDayMasks: {},
  recentTargetPeriods: [],
};

function updateTotals(state: Draft<RecordsState>, key: PartitionKey, partition: Partition): void {
  const { type, month } = parsePartitionKey(key);
  if (type !== 'foodEntry' || month === undefined) return;
  const entries = listMemberRecords<'foodEntry'>(partition).map((record) => record.data);
  const totals = (state.monthTotals[month] ?? [])
    .filter(({ date }) => getPartitionKey({ type, date }) !== key)
    .concat(calculateDailyTotals(entries))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  state.monthTotals[month] = totals;
  state.loggedDayMasks[month] = createDayMask(totals.map(({ date }) => date));
}

/** Returns the periods in force from `RECENT_TARGET_DAY_COUNT` days before the latest one. */
function listRecentTargetPeriods(partition: Partition): TargetPeriod[] {
  const history = listMemberRecords<'targetPeriod'>(partition).map((record) => record.data);
  const latestPeriod = history.at(-1);
  if (!latestPeriod) return [];
  const startDate = addLocalDays(latestPeriod.effectiveDate, -RECENT_TARGET_DAY_COUNT);
  const startIndex = history.findLastIndex(({ effectiveDate }) => effectiveDate <= startDate);
  return history.slice(Math.max(0, startIndex));
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    /** The totals of a food partition's month must be loaded before the partition is set. */
    setPartitions(state, { payload }: PayloadAction<Record<PartitionKey, Partition>>) {
      for (const [key, partition] of Object.entries(payload)) {
        state.partitions[key] = partition;
        updateTotals(state, key, partition);
        if (key === 'targetPeriod') state.recentTargetPeriods = listRecentTargetPeriods(partition);
      }
    },
    setMonthTotals(state, { payload }: PayloadAction<Record<Month, DailyTotal[]>>) {
      Object.assign(state.monthTotals, payload);
    },
    setStartUpIndex(state, { payload }: PayloadAction<StartUpIndex>) {
      Object.assign(state, payload);
    },
    markTypeComplete(state, { payload }: PayloadAction<RecordType>) {
      state.completeTypes[payload] = true;
    },
  },
});
