import type { ClassInput } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import type { TestUser } from './backend';

export function createClassInput(
  startsAt: number,
  overrides: Partial<ClassInput> = {},
): ClassInput {
  return {
    title: 'Desk stretch',
    description: 'Loosen your neck, shoulders and hips. All you need is a chair.',
    startsAt,
    durationMin: 30,
    isFree: true,
    workoutType: 'yoga',
    streamUrl: 'https://localhost/class/index.m3u8',
    ...overrides,
  };
}

/** Returns the id of the new class. */
export async function scheduleTestClass(coach: TestUser, details: ClassInput): Promise<string> {
  const classId = randomUUID();
  await coach.api.classHosting.save({ classId, details });
  return classId;
}
