import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import { useServices } from '@/services/ServicesContext';
import { defineDeviceState, useDeviceState, useRecordActions } from '@/store';
import { useLoadedEntryPhotoNames } from '@/store/records/photoHooks';

import { useMealPhotoPaths } from './mealPhotoPaths';
import { usePendingPhotos } from './pending/usePendingPhotos';

/** Longer than any Undo is offered. */
const DELETION_DELAY_MS = 30_000;

/** Files that lost their entry or pending photo. Persisted, so that a restart leaves no orphan. */
const releasedFileNamesState = defineDeviceState('releasedPhotoFiles', z.array(z.string()), []);

/** Deletes a photo once no entry or pending photo uses it. */
export function usePhotoFileCleanup(): void {
  const { fileStorage, crashReporter } = useServices();
  const actions = useRecordActions();
  const { getPhotoPath } = useMealPhotoPaths();
  const entryFileNames = useLoadedEntryPhotoNames();
  const { photos, isLoaded: arePhotosLoaded } = usePendingPhotos();
  const [releasedFileNames, setReleasedFileNames, isListLoaded] =
    useDeviceState(releasedFileNamesState);
  const isLoaded = arePhotosLoaded && isListLoaded;
  const usedFileNamesRef = useRef(new Set<string>());

  useEffect(() => {
    const usedNames = new Set([...entryFileNames, ...photos.map(({ fileName }) => fileName)]);
    const lostNames = [...usedFileNamesRef.current].filter((name) => !usedNames.has(name));
    usedFileNamesRef.current = usedNames;
    if (lostNames.length > 0) setReleasedFileNames((names) => [...names, ...lostNames]);
  }, [entryFileNames, photos, setReleasedFileNames]);

  async function deleteUnusedFiles(fileNames: string[]): Promise<void> {
    // The whole diary is read, because an entry of the same meal may have moved to any date.
    const entries = await actions.readRecords('foodEntry');
    const entryNames = new Set(entries.map(({ data }) => data.photoFileName));
    for (const fileName of fileNames) {
      const isUsed = entryNames.has(fileName) || usedFileNamesRef.current.has(fileName);
      if (!isUsed) await fileStorage.remove(getPhotoPath(fileName));
    }
    setReleasedFileNames((names) => names.filter((name) => !fileNames.includes(name)));
  }

  const deleteReleasedFiles = useEffectEvent(() => {
    if (releasedFileNames.length === 0) return;
    deleteUnusedFiles(releasedFileNames).catch((error: unknown) =>
      crashReporter.recordError(error),
    );
  });

  // No Undo outlives the app, so the files of an earlier launch need no delay.
  useEffect(() => {
    if (isLoaded) deleteReleasedFiles();
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded || releasedFileNames.length === 0) return;
    const timer = setTimeout(() => deleteReleasedFiles(), DELETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, releasedFileNames]);
}
