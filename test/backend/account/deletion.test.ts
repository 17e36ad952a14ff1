import { millisecondsInMinute } from 'date-fns/constants';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  FINAL_PASS_DELAY_MS,
  runDeletionPass,
} from '../../../functions/src/deletion/accountDeletion';
import { runScheduledJobs } from '../../../functions/src/jobs';
import { registerPushToken } from '../../../functions/src/push/pushTokens';
import { pushRecords } from '../../../functions/src/sync/pushRecords';
import { requestIdToken, TEST_PASSWORD } from '../../support/authEmulator';
import { createTestBackend, type TestBackend, type TestUser } from '../../support/backend';
import { listFeedTitles, publishTestRecipe } from '../../support/community';
import {
  type ActiveMemberFixture,
  COACH_TEXTS,
  createActiveMember,
  MEMBER_CREDENTIALS,
  MEMBER_PRIVATE_TEXTS,
  MEMBER_PUBLIC_TEXTS,
  MEMBER_REPORT_NOTE,
} from './activeMember';
import { type DumpedDocument, dumpFirestore, findDocuments } from './firestoreDump';

let backend: TestBackend;

async function runFinalPass() {
  backend.services.clock.advanceBy(FINAL_PASS_DELAY_MS);
  await runScheduledJobs(backend);
}

async function findTraces({ uid, email }: TestUser, texts: string[] = []) {
  return findDocuments(await dumpFirestore(backend.firestore), [uid, email, ...texts]);
}

function listCollectionsInSource() {
  const directory = path.join(__dirname, '../../../functions/src');
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const sources = fileNames
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  return new Set([...sources.join().matchAll(/\.collection\('(\w+)'\)/g)].map(([, name]) => name));
}

describe('a deletion request', () => {
  let member: TestUser;

  beforeEach(async () => {
    backend = createTestBackend();
    member = await backend.createTestUser();
  });
  afterEach(() => backend.close());

  test('needs a recent sign-in', async () => {
    backend.services.clock.advanceBy(6 * millisecondsInMinute);

    await expect(member.api.account.delete()).rejects.toMatchObject({
      reason: 'recent_sign_in_required',
    });
    expect(await findTraces(member)).toEqual([]);
  });

  test('stops sign-in at once', async () => {
    await member.api.account.delete();

    await expect(requestIdToken({ email: member.email, password: TEST_PASSWORD })).rejects.toThrow(
      'USER_DISABLED',
    );
  });

  test('removes public recipes at once', async () => {
    await publishTestRecipe(member);
    await member.api.account.delete();

    expect(await listFeedTitles(await backend.createTestUser())).toEqual([]);
  });

  test('refuses a push whose token was verified before it', async () => {
    await member.api.account.delete();
    await runDeletionPass(backend, member.uid);
    const record = { type: 'stepGoal', id: 'goal', updatedAt: 1, deviceId: 'phone', deletedAt: 1 };

    await expect(pushRecords(backend, member.uid, [record])).rejects.toMatchObject({
      reason: 'account_deleted',
    });
  });

  test('removes what a request in flight wrote after the first pass', async () => {
    await member.api.account.delete();
    await runDeletionPass(backend, member.uid);
    await runScheduledJobs(backend);
    await registerPushToken(backend, member.uid, { platform: 'android', token: 'late' });
    await runFinalPass();

    expect(await findTraces(member)).toEqual([]);
  });
});

describe('deleting a member who used every feature, with the job interrupted once', () => {
  const memberTexts = [
    ...Object.values({ ...MEMBER_PUBLIC_TEXTS, ...MEMBER_PRIVATE_TEXTS }),
    MEMBER_CREDENTIALS,
    MEMBER_REPORT_NOTE,
    COACH_TEXTS.note,
  ];
  let fixture: ActiveMemberFixture;
  let documentsBefore: DumpedDocument[];
  let tracesAfterInterruption: string[];

  beforeAll(async () => {
    backend = createTestBackend();
    fixture = await createActiveMember(backend);
    // The authorization table needs a member who has not rated yet, so the fixture omits this.
    await fixture.member.api.coaches.rate({ coachId: fixture.coach.uid, rating: 5 });
    documentsBefore = await dumpFirestore(backend.firestore);
    await fixture.member.api.account.delete();
    jest.spyOn(backend.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('timeout'));
    await expect(runDeletionPass(backend, fixture.member.uid)).rejects.toThrow('timeout');
    tracesAfterInterruption = await findTraces(fixture.member);
    await runFinalPass();
  });
  afterAll(() => backend.close());

  test('starts with a document in every collection that the functions use', () => {
    const collections = new Set(documentsBefore.map(({ name }) => name.split('/').at(-2)));

    expect(collections).toEqual(listCollectionsInSource());
  });

  test.each(memberTexts)('starts with "%s" stored', (text) => {
    expect(findDocuments(documentsBefore, [text])).not.toEqual([]);
  });

  test('still has data of the member after the interrupted pass', () => {
    expect(tracesAfterInterruption).toContainEqual(expect.stringContaining('/records/'));
  });

  test('leaves nothing that refers to the member’s recipe, comment or case', async () => {
    const { recipeId, commentId, caseId } = fixture;
    const documents = await dumpFirestore(backend.firestore);

    expect(findDocuments(documents, [recipeId, commentId, caseId])).toEqual([]);
  });

  test('leaves no id, address or content of the member in Firestore', async () => {
    expect(await findTraces(fixture.member, memberTexts)).toEqual([]);
  });

  test('deletes the Auth user', async () => {
    await expect(backend.auth.getUserByEmail(fixture.member.email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('keeps the purchase transaction id, without any field', async () => {
    const { docs } = await backend.firestore.collection('purchaseTransactions').get();

    expect(docs.map((snapshot) => snapshot.data())).toEqual([{}]);
  });

  test('keeps the moderation decisions', async () => {
    const { items } = await fixture.moderator.api.moderation.listDecisions({});

    expect(items.map(({ action }) => action)).toContain('person_dismissed');
  });

  test("corrects the counts of another member's recipe", async () => {
    const { otherMember, otherRecipeId } = fixture;

    expect(await otherMember.api.community.getRecipe({ recipeId: otherRecipeId })).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
  });
});

describe('deleting a coach, a moderator, an applicant and a suspended member', () => {
  let fixture: ActiveMemberFixture;

  beforeAll(async () => {
    backend = createTestBackend();
    fixture = await createActiveMember(backend);
    const { coach, moderator, applicant, offender } = fixture;
    for (const { api, uid } of [coach, moderator, applicant, offender]) {
      await api.account.delete();
      await runDeletionPass(backend, uid);
    }
    await runFinalPass();
  });
  afterAll(() => backend.close());

  test('leaves no id, address or content of the coach', async () => {
    expect(await findTraces(fixture.coach, Object.values(COACH_TEXTS))).toEqual([]);
  });

  test.each(['moderator', 'applicant', 'offender'] as const)(
    'leaves no id of the %s',
    async (name) => {
      expect(await findTraces(fixture[name])).toEqual([]);
    },
  );

  test.each(['Your coach has left Sorrel', 'A class you saved is cancelled'])(
    'tells the member "%s" once',
    async (title) => {
      const { items } = await fixture.member.api.notices.list({});

      expect(items.filter(({ content }) => content.title === title)).toHaveLength(1);
    },
  );

  test("keeps the member's diary", async () => {
    const { records } = await fixture.member.api.sync.pull({ cursor: 0 });

    expect(records.map(({ type }) => type)).toContain('foodEntry');
  });
});
