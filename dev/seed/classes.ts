import {
  addLocalDays,
  type ClassInput,
  type CoachKind,
  combineDateAndTime,
  getClassStatus,
  toLocalDate,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import { type ClassDocument, getClasses } from '../../functions/src/classes/classDocument';
import { type CoachDocument, getCoaches } from '../../functions/src/coaches/coachDocument';
import type { ServerContext } from '../../functions/src/context';
import { TEST_LOGINS } from './testLogins';

interface SampleClass extends Omit<ClassInput, 'startsAt' | 'streamUrl'> {
  kind: CoachKind;
  /** Minutes from now, or a number of days ahead with a time of day. */
  start: number | [dayOffset: number, time: string];
  rsvpCount: number;
}

const LIVE_CUES = [
  'Welcome! Find a comfortable seat.',
  'Let your shoulders drop.',
  'Breathe with the circle: in for four, out for four.',
];

const SAMPLE_CLASSES: Record<string, SampleClass> = {
  flow: {
    title: 'Gentle flow',
    description: 'Slow breathing and easy stretches. No experience needed.',
    kind: 'yoga',
    workoutType: 'yoga',
    start: -5,
    durationMin: 90,
    isFree: true,
    rsvpCount: 42,
  },
  stretch: {
    title: 'Desk stretch',
    description: 'Loosen your neck, shoulders and hips. All you need is a chair.',
    kind: 'trainer',
    workoutType: 'yoga',
    start: 15,
    durationMin: 15,
    isFree: true,
    rsvpCount: 18,
  },
  walk: {
    title: 'Brisk walk and talk',
    description: 'Put your earphones in and walk with us, wherever you are.',
    kind: 'nutritionist',
    workoutType: 'walking',
    start: [1, '07:00'],
    durationMin: 30,
    isFree: true,
    rsvpCount: 25,
  },
  dal: {
    title: 'Cook-along: dal',
    description: 'Bring red lentils, an onion, two tomatoes and your spice tin.',
    kind: 'dietitian',
    start: [1, '13:00'],
    durationMin: 45,
    capacity: 12,
    isFree: true,
    rsvpCount: 8,
  },
  strength: {
    title: 'Strength at home',
    description: 'Five moves, three rounds, no equipment.',
    kind: 'trainer',
    workoutType: 'strength',
    start: [1, '18:30'],
    durationMin: 45,
    isFree: false,
    rsvpCount: 31,
  },
  windDown: {
    title: 'Wind-down yoga',
    description: 'A quiet half hour on the floor before bed.',
    kind: 'yoga',
    workoutType: 'yoga',
    start: [2, '20:00'],
    durationMin: 30,
    capacity: 10,
    isFree: true,
    rsvpCount: 10,
  },
};

function getStartTime({ start }: SampleClass, now: number): number {
  if (typeof start === 'number') return now + start * millisecondsInMinute;
  return combineDateAndTime(addLocalDays(toLocalDate(now), start[0]), start[1]).getTime();
}

/** The test coach hosts the class of their kind, so that their console has one. */
async function findCoach({ firestore }: ServerContext, kind: CoachKind): Promise<CoachDocument> {
  const { docs } = await getCoaches(firestore)
    .where('kind', '==', kind)
    .where('status', '==', 'approved')
    .get();
  const coaches = docs
    .map((snapshot) => snapshot.data())
    .filter(({ userId }) => userId.startsWith('demo-'));
  const coach = coaches.find(({ userId }) => userId === TEST_LOGINS.coach.uid) ?? coaches[0];
  if (!coach) throw new Error(`the seed has no approved coach of kind "${kind}"`);
  return coach;
}

function createClassDocument(
  id: string,
  sample: SampleClass,
  coach: CoachDocument,
  streamUrl: string,
  now: number,
): ClassDocument {
  const { kind, start: _start, rsvpCount, ...details } = sample;
  const startsAt = getStartTime(sample, now);
  const isLive = startsAt < now;
  const otherUids = Array.from({ length: rsvpCount }, (_, index) => `demo-attendee-${index}`);
  return {
    ...details,
    id,
    startsAt,
    streamUrl,
    coachId: coach.userId,
    coachName: coach.name,
    coachKind: kind,
    status: isLive ? 'live' : 'scheduled',
    rsvpUids: sample.isFree ? otherUids : [TEST_LOGINS.member.uid, ...otherUids],
    cues: isLive
      ? LIVE_CUES.map((text, index) => ({
          id: `cue-${index}`,
          text,
          at: startsAt + index * millisecondsInMinute,
        }))
      : [],
    changeCount: 0,
    hasPendingNotice: false,
  };
}

/** Schedules each sample class again once it is over, so that one is live at every start. */
export async function seedClasses(context: ServerContext, functionsUrl: string): Promise<void> {
  const now = context.services.clock.now();
  const streamUrl = `${functionsUrl}/classStream/index.m3u8`;
  for (const [name, sample] of Object.entries(SAMPLE_CLASSES)) {
    const reference = getClasses(context.firestore).doc(`demo-class-${name}`);
    const existingClass = (await reference.get()).data();
    if (existingClass && getClassStatus(existingClass, now) !== 'ended') {
      // The host in the URL differs between a loopback and a LAN start.
      await reference.update({ streamUrl });
      continue;
    }
    const coach = await findCoach(context, sample.kind);
    await reference.set(createClassDocument(reference.id, sample, coach, streamUrl, now));
  }
}
