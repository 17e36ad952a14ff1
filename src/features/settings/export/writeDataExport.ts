import {
  type ExportCursor,
  type ExportPage,
  type ExportSection,
  exportSectionSchema,
  type ExportSummary,
  type PullRequest,
  type PullResponse,
  type RecordEnvelope,
  type StartExportRequest,
} from '@sorrel/domain';

import type { ExportOutput } from './ExportOutput';
import { RecordArchive } from './RecordArchive';

export interface ExportApi {
  startExport: (request: StartExportRequest) => Promise<ExportSummary>;
  getExportPage: (request: { section: ExportSection; cursor: ExportCursor }) => Promise<ExportPage>;
  pullRecords: (request: PullRequest) => Promise<PullResponse>;
}

const FORMAT_VERSION = 1;
/** The progress at the end of the first two of the three stages. */
const PROGRESS = { sectionsWritten: 0.2, recordsDownloaded: 0.85 };

/** Writes one array property of the JSON object, with one item a line. */
async function writeArray(
  output: ExportOutput,
  name: string,
  writeItems: (appendItems: (items: object[]) => Promise<void>) => Promise<void>,
): Promise<void> {
  let separator = '\n';
  await output.appendText(`,\n${JSON.stringify(name)}: [`);
  await writeItems(async (items) => {
    if (items.length === 0) return;
    await output.appendText(separator + items.map((item) => JSON.stringify(item)).join(',\n'));
    separator = ',\n';
  });
  await output.appendText(']');
}

function writeSection(
  api: ExportApi,
  output: ExportOutput,
  section: ExportSection,
  progress: number,
): Promise<void> {
  return writeArray(output, section, async (appendItems) => {
    let cursor: ExportCursor | null = {};
    while (cursor) {
      const { items, nextCursor }: ExportPage = await api.getExportPage({ section, cursor });
      await appendItems(items);
      await output.reportProgress(progress);
      cursor = nextCursor;
    }
  });
}

function interpolateProgress(start: number, end: number, fraction: number): number {
  return start + (end - start) * Math.min(fraction, 1);
}

async function downloadRecords(
  api: ExportApi,
  output: ExportOutput,
  lastSequence: number,
): Promise<RecordArchive> {
  const archive = new RecordArchive();
  for (let cursor = 0, hasMore = true; hasMore;) {
    const page = await api.pullRecords({ cursor });
    archive.addRecords(page.records);
    ({ cursor, hasMore } = page);
    const fraction = cursor / Math.max(lastSequence, 1);
    await output.reportProgress(
      interpolateProgress(PROGRESS.sectionsWritten, PROGRESS.recordsDownloaded, fraction),
    );
  }
  return archive;
}

function writeRecords(output: ExportOutput, archive: RecordArchive): Promise<void> {
  const batchKeys = archive.listBatchKeys();
  return writeArray(output, 'records', async (appendItems) => {
    for (const [batchIndex, batchKey] of batchKeys.entries()) {
      await appendItems(archive.readBatch(batchKey));
      const fraction = (batchIndex + 1) / batchKeys.length;
      await output.reportProgress(interpolateProgress(PROGRESS.recordsDownloaded, 1, fraction));
    }
  });
}

/**
 * Writes everything that the server holds about the member as one JSON object, with
 * `unsyncedRecords` applied by the merge rule of sync.
 */
export async function writeDataExport(
  api: ExportApi,
  output: ExportOutput,
  unsyncedRecords: readonly RecordEnvelope[],
  exportedAt: number,
): Promise<void> {
  const pagedSections = exportSectionSchema.options;
  const { sections, lastRecordSequence } = await api.startExport({ pagedSections });
  const head = { formatVersion: FORMAT_VERSION, exportedAt, ...sections };
  const properties = Object.entries(head).map(
    ([name, value]) => `${JSON.stringify(name)}: ${JSON.stringify(value, null, 2)}`,
  );
  await output.appendText(`{\n${properties.join(',\n')}`);

  for (const [sectionIndex, section] of pagedSections.entries()) {
    const progress = interpolateProgress(
      0,
      PROGRESS.sectionsWritten,
      sectionIndex / pagedSections.length,
    );
    await writeSection(api, output, section, progress);
  }

  const archive = await downloadRecords(api, output, lastRecordSequence);
  archive.addRecords(unsyncedRecords);
  await writeRecords(output, archive);
  await output.appendText('\n}\n');
}
