import {
  calculateDailyTargets,
  calculateWaterGoalMl,
  type DailyTotal,
  type DatedRecordType,
  findTargetPeriod,
  type LocalDate,
  type ProfileFields,
  type RecordType,
  type TargetPeriod,
} from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAccount } from '../account/AccountContext';
import { useCurrentDate } from '../calendar/calendarHooks';
import { useAppSelector } from '../useAppSelector';
import { countStreakDays, isDateLogged } from './loggedDays';
import { type DateRange, listMonths } from './partitionKeys';
import type { RecordActions } from './recordActions';
import {
  type ProfileStatus,
  selectAreRecordsLoaded,
  selectAreTotalsLoaded,
  selectDailyTotals,
  selectIsTargetHistoryNeeded,
  selectProfile,
  selectProfileStatus,
  selectRecords,
} from './recordSelectors';
import type { MemberRecord } from './storedRecord';

interface RecordsResult<Type extends RecordType> {
  records: MemberRecord<Type>[];
  isLoading: boolean;
}

function useDateRange(startDate: LocalDate, endDate: LocalDate): DateRange {
  return useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
}

function useLoadedRecords<Type extends RecordType>(
  type: Type,
  range?: DateRange,
): RecordsResult<Type> {
  const { loader } = useAccount();
  useEffect(() => {
    void loader.loadRecords(type, range);
  }, [loader, type, range]);
  const records = useAppSelector((state) => selectRecords(state, type, range), shallowEqual);
  const isLoading = useAppSelector((state) => !selectAreRecordsLoaded(state, type, range));
  return useMemo(() => ({ records, isLoading }), [records, isLoading]);
}

/** Returns every record of `type`. For a dated type this loads its whole history. */
export function useRecords<Type extends RecordType>(type: Type): RecordsResult<Type> {
  return useLoadedRecords(type);
}

/** Returns the records from `startDate` to `endDate` inclusive, sorted by date. */
export function useRecordsInRange<Type extends DatedRecordType>(
  type: Type,
  startDate: LocalDate,
  endDate: LocalDate,
): RecordsResult<Type> {
  return useLoadedRecords(type, useDateRange(startDate, endDate));
}

export function useRecordsOnDate<Type extends DatedRecordType>(
  type: Type,
  date: LocalDate,
): RecordsResult<Type> {
  return useRecordsInRange(type, date, date);
}

export function useRecordActions(): RecordActions & { syncNow: () => Promise<void> } {
  return useAccount().actions;
}

export function useProfileStatus(): ProfileStatus {
  return useAppSelector(selectProfileStatus);
}

export function useOptionalProfile(): ProfileFields | undefined {
  return useAppSelector(selectProfile, shallowEqual);
}

export function useProfile(): ProfileFields {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('useProfile requires profile status "present"');
  return profile;
}

/** Returns target periods in ascending order, at least those in force from `startDate` on. */
export function useTargetHistory(startDate: LocalDate): TargetPeriod[] {
  const { loader } = useAccount();
  const isHistoryNeeded = useAppSelector((state) => selectIsTargetHistoryNeeded(state, startDate));
  useEffect(() => {
    if (isHistoryNeeded) void loader.loadRecords('targetPeriod');
  }, [loader, isHistoryNeeded]);
  return useAppSelector(
    (state) =>
      selectAreRecordsLoaded(state, 'targetPeriod')
        ? selectRecords(state, 'targetPeriod').map(({ data }) => data)
        : state.records.recentTargetPeriods,
    shallowEqual,
  );
}

/** Returns the targets in force on `date`, or the formula's while no period has been pulled. */
export function useTargets(date: LocalDate): TargetPeriod {
  const history = useTargetHistory(date);
  const profile = useProfile();
  return useMemo(
    () =>
      findTargetPeriod(history, date) ?? {
        ...calculateDailyTargets(profile, date),
        effectiveDate: date,
        waterMl: calculateWaterGoalMl(profile.weightKg),
      },
    [history, profile, date],
  );
}

/** Returns the totals of the logged dates in the range, from the index and without any entry. */
export function useDailyTotals(
  startDate: LocalDate,
  endDate: LocalDate,
): { totals: DailyTotal[]; isLoading: boolean } {
  const { loader } = useAccount();
  const range = useDateRange(startDate, endDate);
  useEffect(() => {
    void loader.loadMonthTotals(listMonths(range));
  }, [loader, range]);
  const totals = useAppSelector((state) => selectDailyTotals(state, range), shallowEqual);
  const isLoading = useAppSelector((state) => !selectAreTotalsLoaded(state, range));
  return useMemo(() => ({ totals, isLoading }), [totals, isLoading]);
}

export function useIsDateLogged(date: LocalDate): boolean {
  return useAppSelector((state) => isDateLogged(state.records.loggedDayMasks, date));
}

/** Returns the number of consecutive logged days that end today or yesterday. */
export function useStreakLength(): number {
  const currentDate = useCurrentDate();
  const masks = useAppSelector((state) => state.records.loggedDayMasks);
  return useMemo(() => countStreakDays(masks, currentDate), [masks, currentDate]);
}
