import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../useAppSelector';
import { parsePartitionKey } from './partitionKeys';
import { listMemberRecords, type Partition } from './storedRecord';

const listPhotoNames = weakMapMemoize((partition: Partition) =>
  listMemberRecords<'foodEntry'>(partition).flatMap(({ data }) => data.photoFileName ?? []),
);

/** Returns the `photoFileName` of each entry that is in memory. It loads nothing. */
export function useLoadedEntryPhotoNames(): string[] {
  return useAppSelector(
    ({ records }) =>
      Object.entries(records.partitions)
        .filter(([key]) => parsePartitionKey(key).type === 'foodEntry')
        .flatMap(([, partition]) => listPhotoNames(partition)),
    shallowEqual,
  );
}
