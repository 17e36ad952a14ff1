import { z } from 'zod';

import type { CoachKind } from '../coaching';
import { workoutFieldsSchema } from '../workouts';

export const CLASS_LIMITS = {
  title: { min: 3, max: 60 },
  description: { max: 500 },
  durationMin: { min: 10, max: 120 },
  /** `max` also limits the saved spots of a class without a capacity, which anyone can still join. */
  capacity: { min: 1, max: 1000 },
  streamUrl: { max: 1000 },
  cue: { max: 140 },
  daysAhead: { max: 60 },
} as const;

/** The fields that a coach sets. */
export const classInputSchema = z.object({
  title: z.string().trim().min(CLASS_LIMITS.title.min).max(CLASS_LIMITS.title.max),
  description: z.string().trim().max(CLASS_LIMITS.description.max),
  startsAt: z.int().positive(),
  durationMin: z.int().min(CLASS_LIMITS.durationMin.min).max(CLASS_LIMITS.durationMin.max),
  capacity: z.int().min(CLASS_LIMITS.capacity.min).max(CLASS_LIMITS.capacity.max).optional(),
  isFree: z.boolean(),
  /** Absent for a class that is not exercise, such as a cook-along. */
  workoutType: workoutFieldsSchema.shape.workoutType.optional(),
  /** The HLS playlist of the coach's own stream. */
  streamUrl: z
    .string()
    .trim()
    .max(CLASS_LIMITS.streamUrl.max)
    .pipe(z.url({ protocol: /^https$/ })),
});
export type ClassInput = z.infer<typeof classInputSchema>;

export const cueTextSchema = z.string().trim().min(1).max(CLASS_LIMITS.cue.max);

export type ClassStatus = 'scheduled' | 'live' | 'ended' | 'cancelled';

/** The fields of a class that every member may read, which exclude its stream URL. */
export interface LiveClass extends Omit<ClassInput, 'streamUrl'> {
  id: string;
  coachId: string;
  coachName: string;
  coachKind: CoachKind;
  status: ClassStatus;
  rsvpCount: number;
  isGoing: boolean;
  /** Present while the class is live. */
  attendeeCount?: number;
}

export interface ClassCue {
  id: string;
  text: string;
  at: number;
}

export function countFreeSpots({ capacity, rsvpCount }: LiveClass): number | undefined {
  return capacity === undefined ? undefined : Math.max(0, capacity - rsvpCount);
}
