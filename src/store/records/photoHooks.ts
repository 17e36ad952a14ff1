import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Account } from '../account/openAccount';
import type { RootState } from '../createStore';
import { useAppSelector } from '../useAppSelector';
import { listMemberRecords, type Partition } from './storedRecord';

const listPhotoNames = weakMapMemoize((partition: Partition) =>
  listMemberRecords<'foodEntry'>(partition).flatMap(({ data }) => data.photoFileName ?? []),
);

function selectLoadedPhotoNames({ records }: RootState): string[] {
  return Object.entries(records.partitions)
    .filter(([key]) => key.startsWith('foodEntry/'))
    .flatMap(([, partition]) => listPhotoNames(partition));
}

/** Returns the `photoFileName` of each entry that is in memory. It loads nothing. */
export function useLoadedEntryPhotoNames(): string[] {
  return useAppSelector(selectLoadedPhotoNames, shallowEqual);
}

/**
 * Returns those of `fileNames` that no entry of any date uses, or `null` when the device cannot
 * sync: a pull can still bring an entry that another phone has moved or restored.
 */
export async function findUnusedPhotoNames(
  { loader, scheduler, store }: Account,
  fileNames: readonly string[],
): Promise<string[] | null> {
  await scheduler.sync();
  const { isDelayed, hasPulledAll } = store.getState().sync;
  if (isDelayed || !hasPulledAll) return null;
  await loader.loadRecordsContaining('foodEntry', fileNames);
  const usedNames = new Set(selectLoadedPhotoNames(store.getState()));
  return fileNames.filter((fileName) => !usedNames.has(fileName));
}
