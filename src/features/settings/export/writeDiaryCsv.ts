import type { LocalDate } from '@sorrel/domain';

import type { ExportSource } from '@/store/records/exportSource';
import { getMonth } from '@/store/records/partitionKeys';

import { type DiaryCsvLabels, formatCsvHeader, formatCsvRows } from './diaryCsv';
import type { ExportOutput } from './ExportOutput';

/**
 * Writes one row for each food logged on or after `startDate`, a month at a time, and resolves to
 * the number of rows. It reads this device's records, so it works offline.
 */
export async function writeDiaryCsv(
  source: ExportSource,
  output: ExportOutput,
  labels: DiaryCsvLabels,
  startDate: LocalDate = '',
): Promise<number> {
  const months = source.listLoggedMonths().filter((month) => month >= getMonth(startDate));
  let rowCount = 0;
  await output.appendText(formatCsvHeader(labels));
  for (const [monthIndex, month] of months.entries()) {
    const records = await source.readFoodEntries({
      startDate: `${month}-01`,
      endDate: `${month}-31`,
    });
    const entries = records.map(({ data }) => data).filter(({ date }) => date >= startDate);
    await output.appendText(formatCsvRows(entries, labels));
    rowCount += entries.length;
    await output.reportProgress((monthIndex + 1) / months.length);
  }
  return rowCount;
}
