import { toLocalDate } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import type { Clock } from '@/services/clock/Clock';

import type { AppStore } from '../createStore';
import { calendarSlice } from './calendarSlice';

/**
 * Updates the current date at each full minute and on return to the foreground. One timer for
 * midnight would miss a change of time zone. Returns a function that stops the updates.
 */
export function trackCurrentDate(store: AppStore, clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateCurrentDate(): void {
    const now = clock.now();
    store.dispatch(calendarSlice.actions.setCurrentDate(toLocalDate(now)));
    clearTimeout(timer);
    timer = setTimeout(updateCurrentDate, millisecondsInMinute - (now % millisecondsInMinute));
  }

  updateCurrentDate();
  const subscription = AppState.addEventListener('change', updateCurrentDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
