import type { LocalDate } from '@sorrel/domain';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../useAppSelector';
import { calendarSlice } from './calendarSlice';

export function useCurrentDate(): LocalDate {
  return useAppSelector(({ calendar }) => calendar.currentDate);
}

/** Returns the date that Today shows and that new entries are logged to. */
export function useSelectedDate(): LocalDate {
  return useAppSelector(({ calendar }) => calendar.selectedDate ?? calendar.currentDate);
}

export function useSelectDate(): (date: LocalDate) => void {
  const dispatch = useDispatch();
  return useCallback((date) => void dispatch(calendarSlice.actions.selectDate(date)), [dispatch]);
}
