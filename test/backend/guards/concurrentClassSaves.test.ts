import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { createTestBackend } from '../../support/backend';
import { createClassInput } from '../../support/classes';
import { createTestCoach } from '../../support/coaching';
import { saveClass } from '../../../functions/src/classes/saveClass';

const backend = createTestBackend();
afterAll(() => backend.close());

/** Bypasses the router, whose rate-limit transaction would run the saves one after the other. */
async function saveConcurrently(classIds: string[]) {
  const coach = await createTestCoach(backend);
  const details = createClassInput(backend.services.clock.now() + millisecondsInHour);
  const outcomes = await Promise.all(
    classIds.map((classId) =>
      saveClass(backend, coach.uid, classId, details).then(
        () => 'saved',
        (error) => error.reason,
      ),
    ),
  );
  return { outcomes: outcomes.sort(), classCount: (await coach.api.classHosting.list()).length };
}

test('creates one class from two copies of a request', async () => {
  const classId = randomUUID();

  expect(await saveConcurrently([classId, classId])).toEqual({
    outcomes: ['saved', 'saved'],
    classCount: 1,
  });
});

test('creates one of two overlapping classes', async () => {
  expect(await saveConcurrently([randomUUID(), randomUUID()])).toEqual({
    outcomes: ['class_overlaps', 'saved'],
    classCount: 1,
  });
});
