import { getRangeStart, WEIGHT_WINDOW_DAYS, type WeightReading } from '@sorrel/domain';
import { useMemo } from 'react';

import { useCurrentDate, useRecordsInRange } from '@/store';

/** Returns the recent readings in date order. The window is fixed, so every screen has one trend. */
export function useWeightReadings(): { readings: WeightReading[]; isLoading: boolean } {
  const currentDate = useCurrentDate();
  const startDate = getRangeStart(currentDate, WEIGHT_WINDOW_DAYS);
  const { records, isLoading } = useRecordsInRange('weightEntry', startDate, currentDate);
  return { readings: useMemo(() => records.map(({ data }) => data), [records]), isLoading };
}
