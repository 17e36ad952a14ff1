import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import { useServices } from '@/services/ServicesContext';
import { defineDeviceState, useDeviceState, useIsSyncDelayed } from '@/store';
import { useAccount } from '@/store/account/AccountContext';
import { findUnusedPhotoNames, useLoadedEntryPhotoNames } from '@/store/records/photoHooks';

import { useMealPhotoPaths } from './mealPhotoPaths';
import { usePendingPhotos } from './pending/usePendingPhotos';

/** Longer than any Undo is offered. */
const DELETION_DELAY_MS = 30_000;

/** Files that lost their entry or pending photo. Persisted, so that a restart leaves no orphan. */
const releasedFileNamesState = defineDeviceState('releasedPhotoFiles', z.array(z.string()), []);

/** Deletes a photo once no entry or pending photo uses it. */
export function usePhotoFileCleanup(): void {
  const { fileStorage, crashReporter } = useServices();
  const account = useAccount();
  const { getPhotoPath } = useMealPhotoPaths();
  const entryFileNames = useLoadedEntryPhotoNames();
  const { photos, isLoaded: arePhotosLoaded } = usePendingPhotos();
  const [releasedFileNames, setReleasedFileNames, isListLoaded] =
    useDeviceState(releasedFileNamesState);
  const isLoaded = arePhotosLoaded && isListLoaded;
  const isSyncDelayed = useIsSyncDelayed();
  const usedFileNamesRef = useRef(new Set<string>());

  useEffect(() => {
    const usedNames = new Set([...entryFileNames, ...photos.map(({ fileName }) => fileName)]);
    const lostNames = [...usedFileNamesRef.current].filter((name) => !usedNames.has(name));
    usedFileNamesRef.current = usedNames;
    if (lostNames.length > 0) setReleasedFileNames((names) => [...names, ...lostNames]);
  }, [entryFileNames, photos, setReleasedFileNames]);

  async function deleteUnusedFiles(fileNames: string[]): Promise<void> {
    // Another entry of the same meal may have moved to a date that is not loaded.
    const unusedFileNames = await findUnusedPhotoNames(account, fileNames);
    if (!unusedFileNames) return;
    for (const fileName of unusedFileNames) {
      if (!usedFileNamesRef.current.has(fileName)) await fileStorage.remove(getPhotoPath(fileName));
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
    if (!isLoaded || isSyncDelayed || releasedFileNames.length === 0) return;
    const timer = setTimeout(() => deleteReleasedFiles(), DELETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isSyncDelayed, releasedFileNames]);
}
