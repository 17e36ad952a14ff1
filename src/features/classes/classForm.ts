import {
  addLocalDays,
  type ClassInput,
  classInputSchema,
  combineDateAndTime,
  DAYS_PER_WEEK,
  localDateSchema,
  toLocalDate,
  toTimeOfDay,
} from '@sorrel/domain';
import { z } from 'zod';

const { capacity, workoutType } = classInputSchema.shape;

export const classFormSchema = classInputSchema.omit({ startsAt: true }).extend({
  date: localDateSchema,
  time: z.iso.time({ precision: -1 }),
  capacity: capacity.unwrap().nullable(),
  workoutType: workoutType.unwrap().or(z.literal('none')),
});
export type ClassFormValues = z.infer<typeof classFormSchema>;

export function toClassFormValues({ startsAt, ...details }: ClassInput): ClassFormValues {
  return {
    ...details,
    date: toLocalDate(startsAt),
    time: toTimeOfDay(startsAt),
    capacity: details.capacity ?? null,
    workoutType: details.workoutType ?? 'none',
  };
}

export function toClassInput({ date, time, ...values }: ClassFormValues): ClassInput {
  return {
    ...values,
    startsAt: combineDateAndTime(date, time).getTime(),
    capacity: values.capacity ?? undefined,
    workoutType: values.workoutType === 'none' ? undefined : values.workoutType,
  };
}

/** A new class is tomorrow evening, on the stream that the coach used last. */
export function createNewClassValues(now: number, streamUrl = ''): ClassFormValues {
  return {
    title: '',
    description: '',
    date: addLocalDays(toLocalDate(now), 1),
    time: '18:00',
    durationMin: 30,
    capacity: null,
    isFree: true,
    workoutType: 'none',
    streamUrl,
  };
}

/** Adds calendar days, so that the local time of day survives a daylight-saving change. */
export function createRepeatedClassValues(template: ClassInput): ClassFormValues {
  const values = toClassFormValues(template);
  return { ...values, date: addLocalDays(values.date, DAYS_PER_WEEK) };
}
