import {
  calculateWaterGoalMl,
  type DailyTargets,
  type LocalDate,
  MAX_RECORD_DATA_LENGTH,
  type MovableRecordType,
  parseRecordData,
  PROFILE_RECORD_ID,
  type ProfileFields,
  type RecordData,
  recordIdSchema,
  type RecordIdentity,
  type RecordType,
  toLocalDate,
} from '@sorrel/domain';
import { v7 as createUuid } from 'uuid';

import type { Clock } from '@/services/clock/Clock';

import type { AppStore } from '../createStore';
import type { StateLoader } from '../persistence/StateLoader';
import { createInverseChange } from './createInverseChange';
import { createRecordVersions, type RecordChange } from './createRecordVersions';
import { type DateRange, getPartitionKey } from './partitionKeys';
import { putRecords } from './putRecords';
import { selectRecords, selectStoredRecord } from './recordSelectors';
import type { MemberRecord } from './storedRecord';

/** Creates or replaces a record. Without `id` it gets a time-ordered UUID. */
type SaveOperation = { [Type in RecordType]: SaveOperationOf<Type> }[RecordType];
interface SaveOperationOf<Type extends RecordType> {
  type: Type;
  data: RecordData<Type>;
  id?: string;
}
export type WriteOperation = SaveOperation | { remove: RecordIdentity };

/** Restores what a write replaced. It is itself a newer write, so it syncs like any other. */
export type Undo = () => Promise<void>;

export interface RecordActions {
  /** Applies `operations` in one state change. Rejects, and writes nothing, on invalid data. */
  writeRecords: (operations: readonly WriteOperation[]) => Promise<Undo>;
  saveRecord: <Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
    id?: string,
  ) => Promise<Undo>;
  /** A changed `date` moves the record, because the date is part of its identity. */
  updateRecord: <Type extends MovableRecordType>(
    record: MemberRecord<Type>,
    changes: Partial<RecordData<Type>>,
  ) => Promise<Undo>;
  deleteRecord: (record: RecordIdentity) => Promise<Undo>;
  /** `targets` take effect today; earlier dates keep theirs. */
  saveProfile: (profile: ProfileFields, targets?: DailyTargets) => Promise<Undo>;
  readRecords: <Type extends RecordType>(
    type: Type,
    range?: DateRange,
  ) => Promise<MemberRecord<Type>[]>;
}

function toSaveChange({
  type,
  data,
  id = createUuid(),
}: SaveOperationOf<RecordType>): RecordChange {
  const result = parseRecordData(type, data);
  if (!result.success) {
    // Paths only: the values are health data, and this message can reach a crash report.
    const paths = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`data of type "${type}" is invalid at: ${paths.join(', ')}`);
  }
  const dataLength = JSON.stringify(result.data).length;
  if (dataLength > MAX_RECORD_DATA_LENGTH) {
    throw new Error(
      `data length must be at most ${MAX_RECORD_DATA_LENGTH}, received ${dataLength}`,
    );
  }
  const date = 'date' in result.data ? result.data.date : undefined;
  return { type, id: recordIdSchema.parse(id), date, data: result.data };
}

function toRemoveChange({ type, id, date }: RecordIdentity): RecordChange {
  return { type, id: recordIdSchema.parse(id), date };
}

interface RecordActionDependencies {
  store: AppStore;
  loader: StateLoader;
  clock: Clock;
  deviceId: string;
  onWrite: () => void;
}

/** Creates the only path by which the app changes a member's records. */
export function createRecordActions({
  store,
  loader,
  clock,
  deviceId,
  onWrite,
}: RecordActionDependencies): RecordActions {
  function getData(identity: RecordIdentity): RecordChange['data'] {
    return selectStoredRecord(store.getState(), identity)?.data;
  }

  async function applyChanges(changes: readonly RecordChange[]): Promise<Undo> {
    await loader.loadPartitions(changes.map(getPartitionKey));
    const previousData = changes.map(getData);
    putRecords(store, createRecordVersions(store.getState(), changes, deviceId, clock.now()));
    onWrite();
    return async () => {
      await applyChanges(
        changes.map((change, index) =>
          createInverseChange(change, previousData[index], getData(change)),
        ),
      );
    };
  }

  const writeRecords: RecordActions['writeRecords'] = async (operations) =>
    applyChanges(
      operations.map((operation) =>
        'remove' in operation ? toRemoveChange(operation.remove) : toSaveChange(operation),
      ),
    );

  /**
   * Returns the dates of the periods that new targets replace. After westward travel or a wrong
   * clock the latest period can begin after today, and would bring the old targets back.
   */
  async function listEffectiveDates(): Promise<LocalDate[]> {
    await loader.loadRecords('targetPeriod');
    const currentDate = toLocalDate(clock.now());
    const latestDate = selectRecords(store.getState(), 'targetPeriod').at(-1)?.data.effectiveDate;
    return latestDate && latestDate > currentDate ? [currentDate, latestDate] : [currentDate];
  }

  return {
    writeRecords,
    saveRecord: async (type, data, id) => applyChanges([toSaveChange({ type, data, id })]),
    deleteRecord: (record) => writeRecords([{ remove: record }]),

    async updateRecord(record, changes) {
      const { type, id } = record;
      const change = toSaveChange({ type, id, data: { ...record.data, ...changes } });
      const isMoved = change.date !== record.date;
      return applyChanges(isMoved ? [change, toRemoveChange(record)] : [change]);
    },

    async saveProfile(profile, targets) {
      const operations: WriteOperation[] = [
        { type: 'profile', id: PROFILE_RECORD_ID, data: profile },
      ];
      if (targets) {
        const waterMl = calculateWaterGoalMl(profile.weightKg);
        for (const effectiveDate of await listEffectiveDates()) {
          const data = { ...targets, effectiveDate, waterMl };
          operations.push({ type: 'targetPeriod', id: effectiveDate, data });
        }
      }
      return writeRecords(operations);
    },

    async readRecords(type, range) {
      await loader.loadRecords(type, range);
      return selectRecords(store.getState(), type, range);
    },
  };
}
