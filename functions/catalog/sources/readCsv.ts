import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';

/** "1,040" has a group separator. "1,5" matches nothing, so a decimal comma is never misread. */
const NUMBER_PATTERN = /^-?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d+)?(e[+-]?\d+)?$/i;

export class CsvRow {
  constructor(
    private readonly cells: readonly string[],
    private readonly columnIndexes: ReadonlyMap<string, number>,
  ) {}

  /** Returns '' for an empty cell or an absent optional column. */
  getText(column: string): string {
    const cell = this.cells[this.columnIndexes.get(column) ?? -1] ?? '';
    return cell.replace(/\s+/g, ' ').trim();
  }

  getRequiredText(column: string): string {
    const text = this.getText(column);
    if (text === '') throw new Error(`${column} must not be empty`);
    return text;
  }

  getSignedNumber(column: string): number | undefined {
    const text = this.getText(column);
    if (text === '') return undefined;
    if (!NUMBER_PATTERN.test(text)) {
      throw new Error(`${column} must be a number with a decimal point, received "${text}"`);
    }
    return Number(text.replaceAll(',', ''));
  }

  getNumber(column: string): number | undefined {
    const value = this.getSignedNumber(column);
    if (value !== undefined && value < 0) {
      throw new Error(`${column} must not be negative, received ${value}`);
    }
    return value;
  }

  getRequiredNumber(column: string): number {
    const value = this.getNumber(column);
    if (value === undefined) throw new Error(`${column} must not be empty`);
    return value;
  }
}

/** Returns the path of `fileName` or of its gzip form, whichever exists. */
export function findCsvFile(directory: string, fileName: string): string | undefined {
  return [fileName, `${fileName}.gz`].map((name) => join(directory, name)).find(existsSync);
}

function indexColumns(header: string[], requiredColumns: readonly string[]): Map<string, number> {
  const columns = header.map((name) => name.trim().toLowerCase());
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `the first row must be a comma-separated header with the columns ${missingColumns.join(', ')}`,
    );
  }
  const repeatedColumn = columns.find((name, index) => name && columns.indexOf(name) !== index);
  if (repeatedColumn) throw new Error(`the header has the column ${repeatedColumn} twice`);
  return new Map(columns.map((name, index) => [name, index]));
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/**
 * Streams a UTF-8 CSV file through `handleRow`. Column names are lower case. Every error,
 * including one that `handleRow` throws, is rethrown with the file's path and the row number.
 */
export async function readCsv(
  directory: string,
  fileName: string,
  requiredColumns: readonly string[],
  handleRow: (row: CsvRow) => void,
): Promise<void> {
  const path = findCsvFile(directory, fileName);
  if (!path) throw new Error(`${directory} must contain ${fileName} or ${fileName}.gz`);

  let columnIndexes: Map<string, number> | undefined;
  let columnCount = 0;
  const parser = parse({
    record_delimiter: ['\r\n', '\n', '\r'],
    // The parser would count the cells of a row of spaces before it skips that row.
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (cells: string[]) => {
      if (!columnIndexes) {
        columnIndexes = indexColumns(cells, requiredColumns);
        columnCount = cells.length;
      } else if (cells.length === columnCount) {
        handleRow(new CsvRow(cells, columnIndexes));
      } else {
        throw new Error(`the row must have ${columnCount} cells, received ${cells.length}`);
      }
      return null;
    },
  }).resume();

  try {
    const file = createReadStream(path);
    if (path.endsWith('.gz')) await pipeline(file, createGunzip(), decodeUtf8, parser);
    else await pipeline(file, decodeUtf8, parser);
    if (!columnIndexes) throw new Error('the file is empty');
  } catch (error) {
    const reason = (error as Error).message;
    throw new Error(`${path}, row ${parser.info.lines}: ${reason}`, { cause: error });
  }
}
