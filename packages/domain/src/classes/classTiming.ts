import { millisecondsInMinute } from 'date-fns/constants';

import type { ClassStatus } from './liveClass';

export const JOIN_LEAD_MINUTES = 10;
/** How long a live class may run past its scheduled end before it counts as ended. */
const MAX_OVERRUN_MINUTES = 30;

interface ClassSchedule {
  startsAt: number;
  durationMin: number;
  status: ClassStatus;
}

export function getJoinOpensAt({ startsAt }: Pick<ClassSchedule, 'startsAt'>): number {
  return startsAt - JOIN_LEAD_MINUTES * millisecondsInMinute;
}

export function getClassEndsAt({ startsAt, durationMin }: Omit<ClassSchedule, 'status'>): number {
  return startsAt + durationMin * millisecondsInMinute;
}

export function isClassOpen(status: ClassStatus): boolean {
  return status === 'scheduled' || status === 'live';
}

/** Returns the stored status, or `ended` for a class that its coach never started or never ended. */
export function getClassStatus(schedule: ClassSchedule, now: number): ClassStatus {
  const overrunMs = schedule.status === 'live' ? MAX_OVERRUN_MINUTES * millisecondsInMinute : 0;
  const isOver = isClassOpen(schedule.status) && now >= getClassEndsAt(schedule) + overrunMs;
  return isOver ? 'ended' : schedule.status;
}

export function canJoinClass(schedule: ClassSchedule, now: number): boolean {
  return isClassOpen(getClassStatus(schedule, now)) && now >= getJoinOpensAt(schedule);
}
