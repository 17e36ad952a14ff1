import type { ClassInput } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { getClasses } from '../../functions/src/classes/classDocument';
import { runScheduledJobs } from '../../functions/src/jobs';
import { createTestBackend, type TestUser } from '../support/backend';
import { createClassInput, scheduleTestClass } from '../support/classes';
import { buyPaidPlan, createTestCoach, TEST_APPLICATION } from '../support/coaching';

const backend = createTestBackend();
const { clock } = backend.services;

afterAll(() => backend.close());

async function createClassWithMember(overrides: Partial<ClassInput> = {}) {
  const [coach, member] = await Promise.all([createTestCoach(backend), backend.createTestUser()]);
  const details = createClassInput(clock.now() + 15 * millisecondsInMinute, overrides);
  return { coach, member, details, classId: await scheduleTestClass(coach, details) };
}

const advanceMinutes = (minuteCount: number) => clock.advanceBy(minuteCount * millisecondsInMinute);
const sendRsvp = (member: TestUser, classId: string) =>
  member.api.classes.setRsvp({ classId, isGoing: true });
const listNoticeTitles = async (member: TestUser) =>
  (await member.api.notices.list({})).items.map(({ content }) => content.title);

describe('RSVP', () => {
  test('thirty concurrent RSVPs for a capacity of 10 admit exactly 10', async () => {
    const { classId, member } = await createClassWithMember({ capacity: 10 });
    const members = await Promise.all(Array.from({ length: 30 }, () => backend.createTestUser()));

    const outcomes = await Promise.all(
      members.map((user) =>
        sendRsvp(user, classId).then(
          () => 'admitted',
          (error) => error.reason,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(10).fill('admitted'),
      ...Array(20).fill('class_full'),
    ]);
    expect(await member.api.classes.get({ classId })).toMatchObject({ rsvpCount: 10 });
  });

  test('a repeated RSVP takes one spot', async () => {
    const { classId, member } = await createClassWithMember();
    await sendRsvp(member, classId);
    await sendRsvp(member, classId);

    expect(await member.api.classes.listGoing()).toMatchObject([
      { id: classId, rsvpCount: 1, isGoing: true },
    ]);
  });

  test('a spot that is given up can be taken by another member', async () => {
    const { classId, member } = await createClassWithMember({ capacity: 1 });
    const otherMember = await backend.createTestUser();
    await sendRsvp(member, classId);
    await member.api.classes.setRsvp({ classId, isGoing: false });
    await sendRsvp(otherMember, classId);

    expect(await otherMember.api.classes.get({ classId })).toMatchObject({ isGoing: true });
  });

  test('a class that is not free refuses a member without a paid plan', async () => {
    const { classId, member } = await createClassWithMember({ isFree: false });

    await expect(sendRsvp(member, classId)).rejects.toMatchObject({
      reason: 'subscription_required',
    });
  });

  test('a paid plan with any coach admits to a class that is not free', async () => {
    const { classId, member } = await createClassWithMember({ isFree: false });
    await buyPaidPlan(backend, member, await createTestCoach(backend));
    await sendRsvp(member, classId);

    expect(await member.api.classes.get({ classId })).toMatchObject({ isGoing: true });
  });
});

describe('the room', () => {
  test('refuses a member 15 minutes before the start', async () => {
    const { classId, member } = await createClassWithMember();

    await expect(member.api.classes.enterRoom({ classId })).rejects.toMatchObject({
      reason: 'class_not_open_yet',
    });
  });

  test('admits a member 10 minutes before the start, without the stream URL', async () => {
    const { classId, member } = await createClassWithMember();
    advanceMinutes(5);

    const room = await member.api.classes.enterRoom({ classId });
    expect(room).toMatchObject({
      liveClass: { status: 'scheduled', attendeeCount: 1 },
      streamUrl: undefined,
    });
  });

  test('releases the stream URL and the cues once the class is live', async () => {
    const { classId, member, coach, details } = await createClassWithMember();
    advanceMinutes(15);
    await coach.api.classHosting.start({ classId });
    await coach.api.classHosting.sendCue({ classId, cueId: randomUUID(), text: 'Breathe in' });

    expect(await member.api.classes.enterRoom({ classId })).toMatchObject({
      streamUrl: details.streamUrl,
      cues: [{ text: 'Breathe in' }],
    });
  });

  test('refuses a member without a spot when the class is full', async () => {
    const { classId, member } = await createClassWithMember({ capacity: 1 });
    await sendRsvp(await backend.createTestUser(), classId);
    advanceMinutes(15);

    await expect(member.api.classes.enterRoom({ classId })).rejects.toMatchObject({
      reason: 'class_full',
    });
  });

  test('stops counting a member who has left', async () => {
    const { classId, member, coach } = await createClassWithMember();
    advanceMinutes(15);
    await member.api.classes.enterRoom({ classId });
    advanceMinutes(2);

    expect((await coach.api.classes.enterRoom({ classId })).liveClass.attendeeCount).toBe(0);
  });

  test('has no stream URL after the class has ended', async () => {
    const { classId, member, coach } = await createClassWithMember();
    advanceMinutes(15);
    await coach.api.classHosting.start({ classId });
    await coach.api.classHosting.end({ classId });

    expect(await member.api.classes.enterRoom({ classId })).toEqual({
      liveClass: expect.objectContaining({ status: 'ended' }),
      cues: [],
    });
  });
});

test('the schedule holds no stream URL and no member id', async () => {
  const { classId, member, coach, details } = await createClassWithMember();
  await sendRsvp(member, classId);

  const schedule = JSON.stringify(await member.api.classes.list({ coachId: coach.uid }));
  expect(schedule).toContain(classId);
  expect(schedule).not.toMatch(new RegExp(`${details.streamUrl}|${member.uid}`));
});

describe('hosting', () => {
  test('a coach cannot edit, start, cue, end or cancel the class of another coach', async () => {
    const { classId, details } = await createClassWithMember();
    const { classHosting } = (await createTestCoach(backend)).api;

    const reasons = await Promise.all(
      [
        classHosting.save({ classId, details }),
        classHosting.start({ classId }),
        classHosting.sendCue({ classId, cueId: randomUUID(), text: 'Hello' }),
        classHosting.end({ classId }),
        classHosting.cancel({ classId }),
      ].map((request) => request.catch((error) => error.reason)),
    );
    expect(reasons).toEqual(Array(5).fill('not_class_host'));
  });

  test.each([
    ['in the past', -60, 'class_start_invalid'],
    ['during another class of the coach', 20, 'class_overlaps'],
  ])('a class %s is refused', async (_description, minutesFromNow, reason) => {
    const { coach } = await createClassWithMember();
    const details = createClassInput(clock.now() + minutesFromNow * millisecondsInMinute);

    await expect(scheduleTestClass(coach, details)).rejects.toMatchObject({ reason });
  });

  test('cancelling twice notifies each RSVP once', async () => {
    const { classId, member, coach } = await createClassWithMember();
    await sendRsvp(member, classId);
    await coach.api.classHosting.cancel({ classId });
    await coach.api.classHosting.cancel({ classId });

    expect(await listNoticeTitles(member)).toEqual(['Desk stretch is cancelled']);
  });

  test('saving the same move twice notifies each RSVP once', async () => {
    const { classId, member, coach, details } = await createClassWithMember();
    await sendRsvp(member, classId);
    const movedDetails = { ...details, startsAt: details.startsAt + 60 * millisecondsInMinute };
    await coach.api.classHosting.save({ classId, details: movedDetails });
    await coach.api.classHosting.save({ classId, details: movedDetails });

    expect(await listNoticeTitles(member)).toEqual(['Desk stretch has moved']);
  });

  test('an edit that keeps startsAt notifies nobody', async () => {
    const { classId, member, coach, details } = await createClassWithMember();
    await sendRsvp(member, classId);
    await coach.api.classHosting.save({
      classId,
      details: { ...details, description: 'Bring a mat' },
    });

    expect(await listNoticeTitles(member)).toEqual([]);
  });

  test('the scheduled job sends the notice of an interrupted cancellation', async () => {
    const { classId, member } = await createClassWithMember();
    await sendRsvp(member, classId);
    await getClasses(backend.firestore)
      .doc(classId)
      .update({ status: 'cancelled', hasPendingNotice: true });
    await runScheduledJobs(backend);

    expect(await listNoticeTitles(member)).toEqual(['Desk stretch is cancelled']);
  });

  test('a class shows the new name of its coach', async () => {
    const { classId, member, coach } = await createClassWithMember();
    await coach.api.coachAccount.updateProfile({ ...TEST_APPLICATION, name: 'Anjali Rao' });

    expect(await member.api.classes.get({ classId })).toMatchObject({ coachName: 'Anjali Rao' });
  });

  test('suspending a coach cancels their classes', async () => {
    const { classId, member, coach } = await createClassWithMember();
    const moderator = await backend.createTestUser({ role: 'moderator' });
    await moderator.api.coachReview.decide({
      coachId: coach.uid,
      decision: { status: 'suspended', reason: 'Unsafe advice' },
    });

    expect(await member.api.classes.get({ classId })).toMatchObject({ status: 'cancelled' });
  });
});
