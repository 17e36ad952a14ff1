import { addLocalDays } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/services/api/apiFailure';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';
import { useAccount } from '@/store/account/AccountContext';
import { createExportSource } from '@/store/records/exportSource';

import type { ExportOutput } from '../export/ExportOutput';
import { writeDataExport } from '../export/writeDataExport';
import { writeDiaryCsv } from '../export/writeDiaryCsv';
import { writePhotoArchive } from '../export/writePhotoArchive';

/** A CSV without `dayCount` covers the whole diary. */
export type ExportRequest = { type: 'json' | 'zip' } | { type: 'csv'; dayCount?: number };
export type ExportProblem =
  'empty' | 'failed' | 'incomplete' | 'no_photos' | 'offline' | 'rate_limited';

type ExportWriter = (
  request: ExportRequest,
  output: ExportOutput,
) => Promise<ExportProblem | undefined>;

/** Returns a function that writes an export, and resolves to the problem that prevented it. */
export function useExportWriter(): ExportWriter {
  const { t } = useTranslation(['account', 'common']);
  const { api, clock, fileStorage } = useServices();
  const source = createExportSource(useAccount());
  const currentDate = useCurrentDate();

  async function writeCsv(output: ExportOutput, dayCount?: number): ReturnType<ExportWriter> {
    if (!(await source.completeHistory())) return 'incomplete';
    const labels = {
      ...t('csv', { returnObjects: true }),
      slots: t('common:slots', { returnObjects: true }),
    };
    const startDate = dayCount === undefined ? undefined : addLocalDays(currentDate, 1 - dayCount);
    const rowCount = await writeDiaryCsv(source, output, labels, startDate);
    return rowCount === 0 ? 'empty' : undefined;
  }

  async function writeJson(output: ExportOutput): ReturnType<ExportWriter> {
    const exportApi = {
      startExport: api.account.startExport.mutate,
      getExportPage: api.account.getExportPage.query,
      pullRecords: api.sync.pull.query,
    };
    try {
      await writeDataExport(exportApi, output, source.listUnsyncedRecords(), clock.now());
      return undefined;
    } catch (error) {
      const { kind, reason } = getApiFailure(error);
      if (kind === 'offline' || reason === 'timeout') return 'offline';
      if (reason === 'rate_limited') return reason;
      throw error;
    }
  }

  async function writeZip(output: ExportOutput): ReturnType<ExportWriter> {
    const photoCount = await writePhotoArchive(source, fileStorage, output);
    return photoCount === 0 ? 'no_photos' : undefined;
  }

  return (request, output) => {
    if (request.type === 'csv') return writeCsv(output, request.dayCount);
    return request.type === 'json' ? writeJson(output) : writeZip(output);
  };
}
