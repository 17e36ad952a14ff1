import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getExportDirectory } from '@/services/fileStorage/exportDirectory';
import { useServices } from '@/services/ServicesContext';
import type { SharedFile } from '@/services/sharing/FileSharing';
import { useAccountId, useCurrentDate } from '@/store';

import { createFileOutput } from '../export/createFileOutput';
import { type ExportProblem, type ExportRequest, useExportWriter } from './useExportWriter';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'ready'; file: SharedFile }
  | { status: 'stopped'; problem: ExportProblem };

interface ExportControls {
  state: ExportState;
  /** Writes the file and opens the share sheet. */
  startExport: (request: ExportRequest) => Promise<void>;
  /** Cancels a running export, or forgets a finished one. */
  resetExport: () => void;
  shareFile: (file: SharedFile) => Promise<void>;
}

export function useExport(): ExportControls {
  const { t } = useTranslation('account');
  const { crashReporter, fileSharing, fileStorage } = useServices();
  const writeExport = useExportWriter();
  const currentDate = useCurrentDate();
  const directory = getExportDirectory(useAccountId());
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controller = useRef<AbortController>(null);

  // The files outlive the share sheet, because Android's receiving app reads them after it closes.
  useEffect(
    () => () => {
      controller.current?.abort();
      fileStorage.remove(directory).catch((error: unknown) => crashReporter.recordError(error));
    },
    [crashReporter, directory, fileStorage],
  );

  function reportFailure(error: unknown): void {
    crashReporter.recordError(error);
    setState({ status: 'stopped', problem: 'failed' });
  }

  function shareFile(file: SharedFile): Promise<void> {
    return fileSharing.shareFile(file).catch(reportFailure);
  }

  async function createFile(request: ExportRequest, signal: AbortSignal): Promise<ExportState> {
    const { type } = request;
    const name = `${t(`export.${type}.fileName`, { date: currentDate })}.${type}`;
    // A directory for each attempt keeps a cancelled one from writing into the next.
    const path = `${directory}/${createUuid()}/${name}`;
    await fileStorage.writeText(path, '');
    const output = createFileOutput(fileStorage, path, signal, (fraction) =>
      setState({ status: 'running', percent: Math.floor(100 * fraction) }),
    );
    const problem = await writeExport(request, output).catch(async (error: unknown) => {
      // A partial photo archive can hold the space that the diary needs.
      await fileStorage.remove(path);
      throw error;
    });
    if (problem) return { status: 'stopped', problem };
    return { status: 'ready', file: { uri: await fileStorage.getUri(path), name, type } };
  }

  async function startExport(request: ExportRequest): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState({ status: 'running', percent: 0 });
    try {
      const finalState = await createFile(request, signal);
      if (signal.aborted) return;
      setState(finalState);
      if (finalState.status === 'ready') await shareFile(finalState.file);
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
    }
  }

  function resetExport(): void {
    controller.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, resetExport, shareFile };
}
