import type { LocalDate, RecordIdentity } from '@sorrel/domain';

/** `type`, `type/YYYY-MM` or `type/YYYY-MM/segmentIndex`. The layout is part of the stored format. */
export type PartitionKey = string;
/** `YYYY-MM`. */
export type Month = string;

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

/** These types grow by several records a day. Splitting their months keeps start-up constant. */
const SEGMENTED_TYPES = new Set(['foodEntry', 'waterEntry']);
const DAYS_PER_SEGMENT = 7;
const SEGMENT_INDEXES = [0, 1, 2, 3, 4];

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return `${year}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function listMonths({ startDate, endDate }: DateRange): Month[] {
  const months: Month[] = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getPartitionKey({ type, date }: Omit<RecordIdentity, 'id'>): PartitionKey {
  if (date === undefined) return type;
  if (!SEGMENTED_TYPES.has(type)) return `${type}/${getMonth(date)}`;
  return `${type}/${getMonth(date)}/${Math.floor((getDayOfMonth(date) - 1) / DAYS_PER_SEGMENT)}`;
}

export function parsePartitionKey(partitionKey: PartitionKey): { type: string; month?: Month } {
  const [type = '', month] = partitionKey.split('/');
  return { type, month };
}

/** Returns the keys of the partitions that cover `range`, in ascending order. */
export function listPartitionKeys(type: string, range: DateRange): PartitionKey[] {
  const monthKeys = listMonths(range).map((month) => `${type}/${month}`);
  if (!SEGMENTED_TYPES.has(type)) return monthKeys;
  const firstKey = getPartitionKey({ type, date: range.startDate });
  const lastKey = getPartitionKey({ type, date: range.endDate });
  return monthKeys
    .flatMap((monthKey) => SEGMENT_INDEXES.map((segmentIndex) => `${monthKey}/${segmentIndex}`))
    .filter((partitionKey) => partitionKey >= firstKey && partitionKey <= lastKey);
}
