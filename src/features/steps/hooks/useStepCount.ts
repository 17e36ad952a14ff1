import { type LocalDate, mapHighestSteps } from '@sorrel/domain';

import { useRecordsOnDate } from '@/store';

/** Returns the highest count that any source has for `date`. */
export function useStepCount(date: LocalDate): number {
  const { records } = useRecordsOnDate('stepDay', date);
  return mapHighestSteps(records.map((record) => record.data)).get(date) ?? 0;
}
