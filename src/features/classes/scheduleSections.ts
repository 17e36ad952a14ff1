import { getClassStatus, type LiveClass, type LocalDate, toLocalDate } from '@sorrel/domain';

export type ScheduleSection =
  | { id: string; type: 'live'; liveClass: LiveClass }
  | { id: LocalDate; type: 'day'; classes: LiveClass[] };

/** Returns each live class, and then the scheduled classes of each local date. */
export function groupSchedule(classes: readonly LiveClass[], now: number): ScheduleSection[] {
  const liveSections: ScheduleSection[] = [];
  const classesByDate = new Map<LocalDate, LiveClass[]>();
  for (const liveClass of classes) {
    const status = getClassStatus(liveClass, now);
    if (status === 'live') liveSections.push({ id: liveClass.id, type: 'live', liveClass });
    if (status !== 'scheduled') continue;
    const date = toLocalDate(liveClass.startsAt);
    classesByDate.set(date, [...(classesByDate.get(date) ?? []), liveClass]);
  }
  const daySections = [...classesByDate].map(([id, dayClasses]): ScheduleSection => ({
    id,
    type: 'day',
    classes: dayClasses,
  }));
  return [...liveSections, ...daySections];
}
