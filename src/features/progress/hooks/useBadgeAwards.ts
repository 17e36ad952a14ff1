import {
  type BadgeCode,
  CHECK_IN_WINDOW_DAYS,
  getRangeStart,
  hasReachedGoalWeight,
  listNewBadges,
} from '@sorrel/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';
import {
  useCurrentDate,
  useHasSynced,
  useProfile,
  useRecordActions,
  useRecords,
  useRecordsInRange,
  useStreakLength,
} from '@/store';

/** Saves each badge when its condition first holds. The record id is the badge's code. */
export function useBadgeAwards(onAwarded: (code: BadgeCode) => void): void {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const profile = useProfile();
  const currentDate = useCurrentDate();
  const streakDays = useStreakLength();
  const badges = useRecords('badge');
  const startDate = getRangeStart(currentDate, CHECK_IN_WINDOW_DAYS);
  const weights = useRecordsInRange('weightEntry', startDate, currentDate);
  // A new phone must not award a badge that it has yet to download.
  const hasSynced = useHasSynced();

  const isGoalReached = useMemo(
    () =>
      hasReachedGoalWeight(
        profile,
        weights.records.map(({ data }) => data),
      ),
    [profile, weights.records],
  );
  const [newCode] =
    hasSynced && !badges.isLoading && !weights.isLoading
      ? listNewBadges(
          { streakDays, isGoalReached },
          badges.records.map(({ data }) => data.code),
        )
      : [];

  const reportAward = useEffectEvent(onAwarded);
  useEffect(() => {
    if (!newCode) return;
    reportAward(newCode);
    void saveRecord('badge', { code: newCode, earnedAt: clock.now() }, newCode);
  }, [newCode, saveRecord, clock]);
}
