import { saveMemberRecords } from '../../../dev/seed/sampleMember';
import { getMessages } from '../../../functions/src/chat/chatMessages';
import { getLikes } from '../../../functions/src/community/documents';
import { createTestBackend, type TestUser } from '../../support/backend';
import { buyPaidPlan, createTestCoach } from '../../support/coaching';
import {
  createEggEntry,
  type ExportDocument,
  exportDocument,
  exportText,
} from '../../support/dataExport';
import {
  type ActiveMemberFixture,
  COACH_TEXTS,
  createActiveMember,
  MEMBER_CREDENTIALS,
  MEMBER_PRIVATE_TEXTS,
  MEMBER_PUBLIC_TEXTS,
  MEMBER_REPORT_NOTE,
} from './activeMember';

const backend = createTestBackend();
afterAll(() => backend.close());

describe('with every feature used', () => {
  let fixture: ActiveMemberFixture;
  let memberText: string;
  let coachText: string;

  beforeAll(async () => {
    fixture = await createActiveMember(backend);
    memberText = await exportText(fixture.member);
    coachText = await exportText(fixture.coach);
  });

  test.each([
    ...Object.values(MEMBER_PUBLIC_TEXTS),
    MEMBER_PRIVATE_TEXTS.phone,
    MEMBER_PRIVATE_TEXTS.message,
    MEMBER_CREDENTIALS,
    MEMBER_REPORT_NOTE,
    COACH_TEXTS.message,
  ])('the member’s export has "%s"', (text) => {
    expect(memberText).toContain(text);
  });

  test('the member’s export fills every section that applies', () => {
    const sections = Object.entries(JSON.parse(memberText) as ExportDocument);
    const emptySections = sections.filter(([, items]) => items.length === 0);

    expect(emptySections.map(([name]) => name)).toEqual(['suspensions', 'hostedClasses']);
  });

  test.each([MEMBER_PRIVATE_TEXTS.pushToken, MEMBER_PRIVATE_TEXTS.refreshToken, COACH_TEXTS.note])(
    'the member’s export omits "%s"',
    (text) => {
      expect(memberText).not.toContain(text);
    },
  );

  test('the member’s export has no id of another account', () => {
    const { coach, otherMember, moderator, applicant, offender } = fixture;
    const uids = [coach, otherMember, moderator, applicant, offender].map(({ uid }) => uid);

    expect(uids.filter((uid) => memberText.includes(uid))).toEqual([]);
  });

  test.each(Object.values(COACH_TEXTS))('the coach’s export has "%s"', (text) => {
    expect(coachText).toContain(text);
  });

  test('the coach’s export has no id or private text of the member', () => {
    const texts = [fixture.member.uid, ...Object.values(MEMBER_PRIVATE_TEXTS)];

    expect(texts.filter((text) => coachText.includes(text))).toEqual([]);
  });
});

test('pages through the messages of several chats', async () => {
  const member = await backend.createTestUser();
  const batch = backend.firestore.batch();
  for (const messageCount of [301, 0, 2]) {
    const threadId = await buyPaidPlan(backend, member, await createTestCoach(backend));
    for (let sequence = 1; sequence <= messageCount; sequence++) {
      const reference = getMessages(backend.firestore, threadId).doc();
      const content = { type: 'text', text: 'Hello' } as const;
      batch.set(reference, { id: reference.id, sequence, senderId: member.uid, at: 1, content });
    }
  }
  await batch.commit();

  expect((await exportDocument(member)).messages).toHaveLength(303);
});

test('refuses an app that does not know every section', async () => {
  const { api } = await backend.createTestUser();
  await expect(api.account.startExport({ pagedSections: ['messages'] })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

test('pages through the likes of a member', async () => {
  const member = await backend.createTestUser();
  const batch = backend.firestore.batch();
  for (let likedAt = 1; likedAt <= 301; likedAt++) {
    const like = { recipeId: `recipe-${likedAt}`, memberId: member.uid, likedAt };
    batch.set(getLikes(backend.firestore).doc(), like);
  }
  await batch.commit();

  expect((await exportDocument(member)).likes).toHaveLength(301);
});

describe('records', () => {
  const data = createEggEntry();
  const identity = { type: 'foodEntry', id: 'eggs', date: data.date, deviceId: 'phone' } as const;
  let member: TestUser;

  beforeEach(async () => {
    member = await backend.createTestUser();
    await saveMemberRecords(backend, member.uid, [{ type: 'foodEntry', id: 'eggs', data }]);
  });

  test('has 184 kcal for 120 g of eggs', async () => {
    expect((await exportDocument(member)).records).toMatchObject([
      { eatenNutrients: { kcal: expect.closeTo(184) as number } },
    ]);
  });

  test('has an unsynced edit in place of the synced version', async () => {
    const edit = { ...identity, updatedAt: Date.now() + 1, data: { ...data, slot: 'dinner' } };

    expect((await exportDocument(member, [edit])).records).toMatchObject([
      { data: { slot: 'dinner' } },
    ]);
  });

  test('omits a record whose deletion has not synced', async () => {
    const tombstone = { ...identity, updatedAt: Date.now() + 1, deletedAt: Date.now() + 1 };

    expect((await exportDocument(member, [tombstone])).records).toEqual([]);
  });
});
