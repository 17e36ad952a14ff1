import type { LocalDate } from '@sorrel/domain';

import type { ExportSource } from '@/store/records/exportSource';

import { type DiaryCsvLabels, formatCsvHeader, formatCsvRows } from './diaryCsv';
import type { ExportOutput } from './ExportOutput';
import { listLoggedWeeks } from './listLoggedWeeks';

/**
 * Writes one row for each food logged on or after `startDate`, a week at a time, and resolves to
 * the number of rows. It reads this device's records, so it works offline.
 */
export async function writeDiaryCsv(
  source: ExportSource,
  output: ExportOutput,
  labels: DiaryCsvLabels,
  startDate: LocalDate = '',
): Promise<number> {
  const ranges = listLoggedWeeks(source).filter(({ endDate }) => endDate >= startDate);
  let rowCount = 0;
  await output.appendText(formatCsvHeader(labels));
  for (const [rangeIndex, range] of ranges.entries()) {
    const records = await source.readFoodEntries(range);
    const entries = records.map(({ data }) => data).filter(({ date }) => date >= startDate);
    await output.appendText(formatCsvRows(entries, labels));
    rowCount += entries.length;
    await output.reportProgress((rangeIndex + 1) / ranges.length);
  }
  return rowCount;
}
