import type { DatedRecordType } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAccount } from '../account/AccountContext';
import type { Account } from '../account/openAccount';
import type { RootState } from '../createStore';
import { useAppSelector } from '../useAppSelector';
import { type Month, parsePartitionKey } from './partitionKeys';
import { selectRecords } from './recordSelectors';
import type { MemberRecord } from './storedRecord';

/** Sorts before every date. */
const HISTORY_START = '';

interface LatestRecords<Type extends DatedRecordType> {
  /** Whole months, in ascending order. */
  records: MemberRecord<Type>[];
  isLoading: boolean;
  loadMore: () => void;
}

function selectRecordsSince<Type extends DatedRecordType>(
  state: RootState,
  type: Type,
  startMonth: Month,
): MemberRecord<Type>[] {
  return selectRecords(state, type).filter(({ date = '' }) => date >= startMonth);
}

/**
 * Loads the stored months of `type`, latest first, until they hold `minCount` records. Resolves to
 * the month from which the loaded records are complete.
 */
export async function loadLatestMonths(
  { loader, store }: Account,
  type: DatedRecordType,
  minCount: number,
): Promise<Month> {
  const keys = await loader.listStoredPartitionKeys(`${type}/`);
  const months = new Set(keys.flatMap((key) => parsePartitionKey(key).month ?? []));
  for (const month of [...months].sort().reverse()) {
    await loader.loadRecords(type, { startDate: `${month}-01`, endDate: `${month}-31` });
    if (selectRecordsSince(store.getState(), type, month).length >= minCount) return month;
  }
  return HISTORY_START;
}

/** Returns at least the `pageSize` latest records of `type`, and as many again on each `loadMore`. */
export function useLatestRecords<Type extends DatedRecordType>(
  type: Type,
  pageSize: number,
): LatestRecords<Type> {
  const account = useAccount();
  const [minCount, setMinCount] = useState(pageSize);
  const [startMonth, setStartMonth] = useState<Month>();
  useEffect(() => {
    let isCurrent = true;
    void loadLatestMonths(account, type, minCount).then(
      (month) => isCurrent && setStartMonth(month),
    );
    return () => {
      isCurrent = false;
    };
  }, [account, type, minCount]);
  const records = useAppSelector(
    (state) => (startMonth === undefined ? [] : selectRecordsSince(state, type, startMonth)),
    shallowEqual,
  );
  return {
    records,
    isLoading: startMonth === undefined,
    loadMore() {
      if (startMonth !== HISTORY_START) setMinCount(records.length + pageSize);
    },
  };
}
