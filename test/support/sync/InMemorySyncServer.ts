import {
  getRecordKey,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  type RecordEnvelope,
} from '@sorrel/domain';

import type { Clock } from '@/services/clock/Clock';
import type { SyncTransport } from '@/store/sync/SyncEngine';

import { mergePushedRecords } from '../../../functions/src/sync/mergePushedRecords';

/** One account on the server: the production merge logic, with a map in place of Firestore. */
export class InMemorySyncServer implements SyncTransport {
  readonly records = new Map<string, RecordEnvelope>();
  private readonly sequences = new Map<string, number>();
  private lastSequence = 0;

  constructor(
    private readonly clock: Clock,
    private readonly pageSize = 3,
  ) {}

  /** Stores `record` unchecked, as a server of a later release could. */
  insertRecord(record: RecordEnvelope): void {
    this.lastSequence += 1;
    this.records.set(getRecordKey(record), record);
    // Deleting first keeps the map in order of sequence.
    this.sequences.delete(getRecordKey(record));
    this.sequences.set(getRecordKey(record), this.lastSequence);
  }

  async push(request: PushRequest): Promise<PushResponse> {
    const { records } = pushRequestSchema.parse(request);
    const previousSequence = this.lastSequence;
    const serverTime = this.clock.now();
    const ids = new Set(records.map(({ id }) => id));
    const storedRecords = new Map([...this.records].filter(([, { id }]) => ids.has(id)));
    const { results, changes, hasUnreportedChange } = mergePushedRecords(records, storedRecords, {
      serverTime,
      isQuotaExceeded: false,
    });
    changes.forEach(({ next }) => this.insertRecord(next));
    const previousCursor = hasUnreportedChange ? this.lastSequence : previousSequence;
    return { results, previousCursor, cursor: this.lastSequence, serverTime };
  }

  async pull({ cursor }: PullRequest): Promise<PullResponse> {
    const newerEntries = [...this.sequences].filter(([, sequence]) => sequence > cursor);
    const page = newerEntries.slice(0, this.pageSize);
    return {
      records: page.flatMap(([key]) => this.records.get(key) ?? []),
      cursor: page.at(-1)?.[1] ?? cursor,
      hasMore: newerEntries.length > page.length,
      serverTime: this.clock.now(),
    };
  }
}
