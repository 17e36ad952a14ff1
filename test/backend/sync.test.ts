import {
  addLocalDays,
  listLocalDates,
  type ProfileFields,
  type PushedRecord,
  type RecordEnvelope,
  toLocalDate,
} from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';

import {
  createSampleProfile,
  saveMemberRecords,
  toSeedEnvelope,
} from '../../dev/seed/sampleMember';
import { getUserReference } from '../../functions/src/shared/userDocument';
import { parseActivitySummary, readMemberRecords } from '../../functions/src/sync';
import { MAX_ACCOUNT_RECORDS_LENGTH } from '../../functions/src/sync/pushRecords';
import { createTestBackend, type TestUser } from '../support/backend';
import { createFoodEntry } from '../support/sync/syncFixtures';

const backend = createTestBackend();
const currentDate = toLocalDate(backend.services.clock.now());
const profile = createSampleProfile(currentDate);

afterAll(() => backend.close());

function createLunch(id: string, date = currentDate, updatedAt = 1000): RecordEnvelope {
  return toSeedEnvelope({ type: 'foodEntry', id, data: createFoodEntry({ date }) }, updatedAt);
}

function createTombstone(record: RecordEnvelope): RecordEnvelope {
  return { ...record, data: undefined, updatedAt: 2000, deletedAt: 2000 };
}

async function pushRecords(user: TestUser, ...records: PushedRecord[]) {
  const { results } = await user.api.sync.push({ records });
  return results.map(({ status }) => status);
}

async function pullRecords(user: TestUser) {
  return (await user.api.sync.pull({ cursor: 0 })).records;
}

async function readActivity(user: TestUser) {
  return parseActivitySummary((await getUserReference(backend.firestore, user.uid).get()).data());
}

describe('ownership', () => {
  test('an anonymous caller can neither push nor pull', async () => {
    const { sync } = backend.createCaller();
    const refusal = { code: 'UNAUTHORIZED' };
    await expect(sync.push({ records: [createLunch('a')] })).rejects.toMatchObject(refusal);
    await expect(sync.pull({ cursor: 0 })).rejects.toMatchObject(refusal);
  });

  test('a member cannot read the records of another', async () => {
    const [owner, other] = [await backend.createTestUser(), await backend.createTestUser()];
    await pushRecords(owner, createLunch('a'));
    expect(await pullRecords(other)).toEqual([]);
  });

  test('a write with the id of another member’s record leaves that record alone', async () => {
    const [owner, other] = [await backend.createTestUser(), await backend.createTestUser()];
    await pushRecords(owner, createLunch('a'));
    await pushRecords(other, createTombstone(createLunch('a')));
    expect(await pullRecords(owner)).toEqual([createLunch('a')]);
  });

  test.each([
    ['names an owner', { uid: 'other' }],
    ['has a path as its id', { id: '../../other/records/a' }],
    ['sets its sequence number', { sequence: 1 }],
  ])('a record that %s is refused', async (_, fields) => {
    const user = await backend.createTestUser();
    await expect(pushRecords(user, { ...createLunch('a'), ...fields })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
  });

  test('a member cannot set a role through the profile', async () => {
    const user = await backend.createTestUser();
    const record = toSeedEnvelope({ type: 'profile', id: 'profile', data: profile }, 1000);
    const statuses = await pushRecords(user, {
      ...record,
      data: { ...profile, role: 'moderator' },
    });
    expect(statuses).toEqual(['rejected']);
    expect((await user.api.accountStatus.get()).role).toBe('member');
  });

  test.each([
    ['is deleted', (uid: string) => backend.auth.deleteUser(uid)],
    [
      'is being deleted',
      (uid: string) => getUserReference(backend.firestore, uid).set({ deletedAt: 1 }),
    ],
  ])('an account that %s cannot push', async (_, deleteAccount) => {
    const user = await backend.createTestUser();
    await deleteAccount(user.uid);
    await expect(pushRecords(user, createLunch('a'))).rejects.toMatchObject({
      reason: 'account_deleted',
    });
  });
});

describe('push', () => {
  test('repeating a push writes nothing', async () => {
    const user = await backend.createTestUser();
    await pushRecords(user, createLunch('a'));
    expect(await user.api.sync.push({ records: [createLunch('a')] })).toMatchObject({ cursor: 1 });
  });

  test('a stale copy does not restore a deleted record', async () => {
    const user = await backend.createTestUser();
    await pushRecords(user, createTombstone(createLunch('a')));
    expect(await pushRecords(user, createLunch('a'))).toEqual(['superseded']);
    expect(await readMemberRecords(backend.firestore, user.uid, 'foodEntry')).toEqual([]);
  });

  test.each([
    ['an unknown type', { type: 'subscription' }],
    ['invalid data', { data: { date: currentDate } }],
    ['a date that differs from its data', { date: '2020-01-01' }],
    ['a part that its type lacks', { partUpdatedAt: { slot: 1000 } }],
    ['neither data nor a tombstone', { data: undefined }],
  ])('a record with %s is rejected and blocks no other', async (_, fields) => {
    const user = await backend.createTestUser();
    const statuses = await pushRecords(user, { ...createLunch('a'), ...fields }, createLunch('b'));
    expect(statuses).toEqual(['rejected', 'accepted']);
  });

  test('a timestamp an hour ahead is not stored', async () => {
    const user = await backend.createTestUser();
    const record = createLunch('a', currentDate, backend.services.clock.now() + millisecondsInHour);
    expect(await pushRecords(user, record)).toEqual(['future_timestamp']);
  });

  test('a batch of more than 100 records is refused', async () => {
    const user = await backend.createTestUser();
    const records = Array.from({ length: 101 }, (_, index) => createLunch(String(index)));
    await expect(pushRecords(user, ...records)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('a record that is pushed on a second date leaves its first', async () => {
    const user = await backend.createTestUser();
    await pushRecords(user, createLunch('a', '2026-03-01', 1000));
    await pushRecords(user, createLunch('a', '2026-04-01', 2000));
    const records = await readMemberRecords(backend.firestore, user.uid, 'foodEntry');
    expect(records).toMatchObject([{ data: { date: '2026-04-01' } }]);
  });

  test('a stale move does not restore a deleted record', async () => {
    const user = await backend.createTestUser();
    await pushRecords(user, { ...createTombstone(createLunch('a')), isDeletedOnAllDates: true });
    const move = { ...createLunch('a', '2026-03-01'), isOrderedAcrossDates: true } as const;
    expect(await pushRecords(user, move)).toEqual(['superseded']);
  });

  test('edits of different parts are merged, whichever is pushed first', async () => {
    const user = await backend.createTestUser();
    const editProfile = (changes: Partial<ProfileFields>, partName: string, updatedAt: number) => ({
      ...toSeedEnvelope(
        { type: 'profile', id: 'profile', data: { ...profile, ...changes } },
        updatedAt,
      ),
      partUpdatedAt: { [partName]: updatedAt },
    });
    await pushRecords(user, editProfile({ displayName: 'Asha' }, 'displayName', 2000));
    await pushRecords(user, editProfile({ restrictions: ['vegan'] }, 'restriction:vegan', 1000));
    expect(await pullRecords(user)).toMatchObject([
      { data: { displayName: 'Asha', restrictions: ['vegan'] } },
    ]);
  });

  test('concurrent moves of one record leave it on one date', async () => {
    const user = await backend.createTestUser();
    const dates = listLocalDates('2026-03-01', 3);
    await Promise.all(dates.map((date) => pushRecords(user, createLunch('a', date))));
    expect(await readMemberRecords(backend.firestore, user.uid, 'foodEntry')).toHaveLength(1);
  });

  test('concurrent pushes of one account get distinct sequence numbers', async () => {
    const user = await backend.createTestUser();
    const responses = await Promise.all(
      ['a', 'b', 'c'].map((id) => user.api.sync.push({ records: [createLunch(id)] })),
    );
    expect(responses.map(({ cursor }) => cursor).sort()).toEqual([1, 2, 3]);
  });
});

describe('storage quota', () => {
  /** Returns a member whose lunch "a" has brought the account to its limit. */
  async function createUserAtQuota() {
    const user = await backend.createTestUser();
    const recordsLength = MAX_ACCOUNT_RECORDS_LENGTH - 1;
    await getUserReference(backend.firestore, user.uid).set({ recordsLength });
    await pushRecords(user, createLunch('a'));
    return user;
  }

  test('a full account rejects a new record', async () => {
    expect(await pushRecords(await createUserAtQuota(), createLunch('b'))).toEqual(['rejected']);
  });

  test('a full account accepts a deletion', async () => {
    const user = await createUserAtQuota();
    expect(await pushRecords(user, createTombstone(createLunch('a')))).toEqual(['accepted']);
  });
});

describe('reading', () => {
  test('a long history is paged, and its first page has the profile', async () => {
    const user = await backend.createTestUser();
    await saveMemberRecords(backend, user.uid, [
      ...listLocalDates('2020-01-01', 520).map(
        (date) => ({ type: 'weightEntry', data: { date, kg: 70 } }) as const,
      ),
      { type: 'profile', id: 'profile', data: profile },
    ]);
    const firstPage = await user.api.sync.pull({ cursor: 0 });
    const lastPage = await user.api.sync.pull({ cursor: firstPage.cursor });
    expect(firstPage.records.at(-1)?.type).toBe('profile');
    expect([firstPage.hasMore, lastPage.hasMore, lastPage.records.length]).toEqual([
      true,
      false,
      21,
    ]);
  });

  test('a date range includes both of its ends', async () => {
    const user = await backend.createTestUser();
    await pushRecords(
      user,
      ...listLocalDates('2026-03-30', 4).map((date) => createLunch(date, date)),
    );
    const range = { startDate: '2026-03-31', endDate: '2026-04-01' };
    const records = await readMemberRecords(backend.firestore, user.uid, 'foodEntry', range);
    expect(records.map(({ id }) => id)).toEqual(['2026-03-31', '2026-04-01']);
  });
});

describe('activity summary', () => {
  test('a deleted entry is subtracted from its day', async () => {
    const user = await backend.createTestUser();
    const previousDate = addLocalDays(currentDate, -1);
    await pushRecords(user, createLunch('a', previousDate), createLunch('b', previousDate));
    await pushRecords(user, createLunch('c'));
    await pushRecords(user, createTombstone(createLunch('c')));
    expect(await readActivity(user)).toMatchObject({
      lastLoggedDate: previousDate,
      recentDays: [{ date: previousDate, kcal: 260, entryCount: 2 }],
    });
  });

  test.each([
    ['first', [1000, 2000]],
    ['last', [2000, 1000]],
  ])('an entry counts on one day when the move that loses is pushed %s', async (_, timestamps) => {
    const user = await backend.createTestUser();
    for (const updatedAt of timestamps) {
      const date = updatedAt === 2000 ? addLocalDays(currentDate, -1) : currentDate;
      await pushRecords(user, { ...createLunch('a', date, updatedAt), isOrderedAcrossDates: true });
    }
    const date = addLocalDays(currentDate, -1);
    expect(await readActivity(user)).toMatchObject({
      lastLoggedDate: date,
      recentDays: [{ date, kcal: 130, entryCount: 1 }],
    });
  });

  test('an old entry remains the last logged date and is not a recent day', async () => {
    const user = await backend.createTestUser();
    const weight = { date: currentDate, kg: 70 };
    await pushRecords(user, createLunch('a', '2020-01-01'));
    await saveMemberRecords(backend, user.uid, [{ type: 'weightEntry', data: weight }]);
    expect(await readActivity(user)).toEqual({
      lastLoggedDate: '2020-01-01',
      recentDays: [],
      recentWeights: [weight],
    });
  });
});
