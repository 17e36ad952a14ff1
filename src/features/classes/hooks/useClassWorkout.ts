import { clampNumber, type LiveClass, toLocalDate } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useRecordActions, useRecordsOnDate } from '@/store';

/** A member who leaves sooner than this only looked in, and is not offered a workout. */
const MIN_MINUTES_WHEN_LEAVING = 5;

interface WorkoutOffer {
  minutes: number;
  logWorkout: () => void;
}

/** Measures the time watched. Returns the offer to log it, and repeats it when the member leaves. */
export function useClassWorkout(
  liveClass: LiveClass,
  now: number,
  isHost: boolean,
): WorkoutOffer | undefined {
  const { t } = useTranslation('classes');
  const showToast = useToast();
  const { saveRecord } = useRecordActions();
  const { workoutType, status, durationMin, startsAt } = liveClass;
  const date = toLocalDate(startsAt);
  const recordId = `class:${liveClass.id}`;
  const isLogged = useRecordsOnDate('workoutEntry', date).records.some(({ id }) => id === recordId);

  const [watched, setWatched] = useState<{ from: number; until: number }>();
  if (status === 'live' && watched?.until !== now)
    setWatched({ from: watched?.from ?? now, until: now });

  function createOffer(): WorkoutOffer | undefined {
    if (!watched || !workoutType || isHost || isLogged) return undefined;
    const watchedMinutes = Math.round((watched.until - watched.from) / millisecondsInMinute);
    const minutes = clampNumber(watchedMinutes, 1, durationMin);
    return {
      minutes,
      logWorkout() {
        void saveRecord('workoutEntry', { date, workoutType, durationMinutes: minutes }, recordId);
        showToast({ message: t('room.workoutLogged') });
      },
    };
  }
  const offer = createOffer();

  const offerOnLeaving = useEffectEvent(() => {
    if (!offer || status !== 'live' || offer.minutes < MIN_MINUTES_WHEN_LEAVING) return;
    showToast({
      message: t('room.leftMessage', { minutes: offer.minutes }),
      action: { label: t('room.logWorkoutShort'), onPress: offer.logWorkout },
    });
  });
  useEffect(() => () => offerOnLeaving(), []);

  return offer;
}
