import type { ExportSource } from '@/store/records/exportSource';
import type { DateRange } from '@/store/records/partitionKeys';

/** The first and last day of each stored segment of a month, so that each is read once. */
const SEGMENT_DAYS = [
  ['01', '07'],
  ['08', '14'],
  ['15', '21'],
  ['22', '28'],
  ['29', '31'],
];

/** Returns ranges of at most seven days that cover every month with a meal, in ascending order. */
export function listLoggedWeeks(source: ExportSource): DateRange[] {
  return source.listLoggedMonths().flatMap((month) =>
    SEGMENT_DAYS.map(([firstDay, lastDay]) => ({
      startDate: `${month}-${firstDay}`,
      endDate: `${month}-${lastDay}`,
    })),
  );
}
