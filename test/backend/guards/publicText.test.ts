import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { updateAccountClaims } from '../../../functions/src/account/accountStatus';
import { RENAME_RATE_LIMIT } from '../../../functions/src/community/updateAuthorName';
import { createTestBackend, type TestUser } from '../../support/backend';
import { createClassInput, scheduleTestClass } from '../../support/classes';
import { createTestCoach, TEST_APPLICATION } from '../../support/coaching';
import { addTestComment, publishTestRecipe } from '../../support/community';
import { pushDisplayName } from '../community/support';

const backend = createTestBackend();
const { clock } = backend.services;
afterAll(() => backend.close());

const FILTERED_TEXT = 'Fucking squats';
const REFUSAL = { reason: 'blocked_word' };

describe('the word filter', () => {
  test("refuses a coach's new name", async () => {
    const { api } = await createTestCoach(backend);

    await expect(
      api.coachAccount.updateProfile({ ...TEST_APPLICATION, name: FILTERED_TEXT }),
    ).rejects.toMatchObject(REFUSAL);
  });

  test('keeps the name that a moderator approved', async () => {
    const { api } = await createTestCoach(backend, { name: 'Luc Bastard' });

    await api.coachAccount.updateProfile({
      ...TEST_APPLICATION,
      name: 'Luc Bastard',
      cuisines: ['korean'],
    });

    expect(await api.coachAccount.get()).toMatchObject({ cuisines: ['korean'] });
  });

  test.each(['title', 'description'])('refuses the %s of a class', async (field) => {
    const details = createClassInput(clock.now() + millisecondsInMinute, {
      [field]: FILTERED_TEXT,
    });

    await expect(scheduleTestClass(await createTestCoach(backend), details)).rejects.toMatchObject(
      REFUSAL,
    );
  });

  test('refuses a cue', async () => {
    const coach = await createTestCoach(backend);
    const classId = await scheduleTestClass(
      coach,
      createClassInput(clock.now() + millisecondsInMinute),
    );

    await expect(
      coach.api.classHosting.sendCue({ classId, cueId: randomUUID(), text: FILTERED_TEXT }),
    ).rejects.toMatchObject(REFUSAL);
  });
});

describe('the name on a comment', () => {
  async function createComment(commenter: TestUser) {
    const author = await backend.createTestUser();
    const recipeId = await publishTestRecipe(author);
    await addTestComment(commenter, recipeId);
    return {
      readAuthorName: async () =>
        (await author.api.community.listComments({ recipeId })).items[0]?.author.name,
    };
  }

  test('does not follow a rename during a suspension', async () => {
    const member = await backend.createTestUser();
    await pushDisplayName(backend, member, 'Noor');
    const { readAuthorName } = await createComment(member);
    await updateAccountClaims(backend.auth, member.uid, { isSuspended: true });

    await pushDisplayName(backend, member, 'Buy my tea');

    expect(await readAuthorName()).toBe('Noor');
  });

  test('stops following renames at the rate limit, while the profile still syncs', async () => {
    const member = await backend.createTestUser();
    const { readAuthorName } = await createComment(member);
    for (let count = 1; count <= RENAME_RATE_LIMIT.maxCount; count += 1) {
      await pushDisplayName(backend, member, `Noor ${count}`);
    }

    const { results } = await pushDisplayName(backend, member, 'Noor again');

    expect(results).toEqual([{ status: 'accepted' }]);
    expect(await readAuthorName()).toBe(`Noor ${RENAME_RATE_LIMIT.maxCount}`);
  });

  test("follows a coach's listed name", async () => {
    const coach = await createTestCoach(backend);
    const { readAuthorName } = await createComment(coach);

    await coach.api.coachAccount.updateProfile({ ...TEST_APPLICATION, name: 'Anjali Rao' });

    expect(await readAuthorName()).toBe('Anjali Rao');
  });
});
