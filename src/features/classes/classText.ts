import { countFreeSpots, getJoinOpensAt, type LiveClass } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import { formatQuantity } from '@/locales/format';
import { i18n } from '@/locales/i18n';

/** From this long before its doors open, a class shows a countdown and its Join button. */
const COUNTDOWN_MINUTES = 20;
const FEW_SPOTS_COUNT = 5;

/** Returns the whole minutes until the doors open, 0 once they are, or `undefined` long before. */
export function getCountdownMinutes(liveClass: LiveClass, now: number): number | undefined {
  const minutes = Math.ceil((getJoinOpensAt(liveClass) - now) / millisecondsInMinute);
  return minutes > COUNTDOWN_MINUTES ? undefined : Math.max(0, minutes);
}

export function formatHostLine({ workoutType, coachName }: LiveClass): string {
  const activity =
    workoutType === undefined || workoutType === 'other'
      ? i18n.t('classes:otherActivity')
      : i18n.t(`progress:workouts.types.${workoutType}`);
  return i18n.t('classes:hostLine', { activity, coachName });
}

/** Returns the one fact that matters most when choosing a class. */
function formatAvailability(liveClass: LiveClass): string {
  const freeSpotCount = countFreeSpots(liveClass);
  if (liveClass.isGoing) return formatQuantity(liveClass.durationMin, 'min');
  if (freeSpotCount && freeSpotCount <= FEW_SPOTS_COUNT) {
    return i18n.t('classes:spotsLeft', { count: freeSpotCount });
  }
  return i18n.t(liveClass.isFree ? 'classes:free' : 'classes:withPlan');
}

/** The host reads how many are going where a member reads who the coach is. */
export function formatClassSummary(liveClass: LiveClass, now: number, isHost: boolean): string {
  if (liveClass.status === 'live') return i18n.t('classes:liveNow');
  const minutes = getCountdownMinutes(liveClass, now);
  if (minutes === undefined) {
    const subject = isHost
      ? i18n.t('classes:rsvpCount', { count: liveClass.rsvpCount })
      : liveClass.coachName;
    return `${subject} · ${formatAvailability(liveClass)}`;
  }
  return minutes > 0 ? i18n.t('classes:doorsOpenIn', { minutes }) : i18n.t('classes:doorsOpen');
}
