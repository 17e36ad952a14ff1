import {
  addLocalDays,
  applyProposalToProfile,
  CHECK_IN_WINDOW_DAYS,
  type CheckIn,
  createCheckIn,
  DAYS_PER_WEEK,
  findNextCheckInDate,
  getRangeStart,
  type LocalDate,
  type ProgressDay,
  toEnergyBalanceDay,
} from '@sorrel/domain';
import { useDeferredValue, useMemo } from 'react';

import {
  useCurrentDate,
  useProfile,
  useProgressDays,
  useRecordActions,
  useRecordsInRange,
  useTargets,
} from '@/store';

const CHECK_IN_RECORD_ID = 'checkIn';

export interface CheckInState {
  checkIn: CheckIn;
  /** The seven days before the current date. */
  weekDays: ProgressDay[];
  kcalTarget: number;
  /** Present while the first weigh-in is under a week old: the date on which it will be. */
  weighInSpanDate?: LocalDate;
  /** Present for a week after the member's last decision. */
  nextDate?: LocalDate;
  /** Whether a result awaits the member's decision. */
  isDue: boolean;
  saveDecision: (decision: 'accepted' | 'declined') => Promise<void>;
}

/** Returns `undefined` while the logs are loading. */
export function useCheckIn(): CheckInState | undefined {
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const { kcalTarget } = useTargets(currentDate);
  const { saveProfile, saveRecord } = useRecordActions();
  // The tab bar uses this hook, so the estimate must not delay the render of a logged meal.
  const { days, isLoading } = useDeferredValue(useProgressDays(currentDate, CHECK_IN_WINDOW_DAYS));
  const storedCheckIns = useRecordsInRange(
    'checkIn',
    getRangeStart(currentDate, DAYS_PER_WEEK),
    currentDate,
  );

  const checkIn = useMemo(
    () => createCheckIn(days.map(toEnergyBalanceDay), profile, kcalTarget, currentDate),
    [days, profile, kcalTarget, currentDate],
  );

  async function saveDecision(decision: 'accepted' | 'declined'): Promise<void> {
    if (checkIn.outcome === 'insufficient_data') return;
    const { outcome, proposal, estimate } = checkIn;
    const fields = { date: currentDate, outcome, decision, expenditureKcal: estimate.kcal };
    await saveRecord('checkIn', fields, CHECK_IN_RECORD_ID);
    if (decision === 'declined' || outcome === 'unchanged') return;
    await saveProfile(
      applyProposalToProfile(profile, outcome, proposal.weightKg),
      proposal.targets,
    );
  }

  if (isLoading || storedCheckIns.isLoading) return undefined;
  const lastCheckIn = storedCheckIns.records.at(-1)?.data;
  const nextDate = findNextCheckInDate(lastCheckIn, checkIn.outcome, currentDate);
  const firstWeighInDate = days.find(({ weightKg }) => weightKg !== undefined)?.date;
  const spanDate = firstWeighInDate && addLocalDays(firstWeighInDate, DAYS_PER_WEEK);
  return {
    checkIn,
    weekDays: days.slice(-DAYS_PER_WEEK - 1, -1),
    kcalTarget,
    weighInSpanDate: spanDate && spanDate > currentDate ? spanDate : undefined,
    nextDate,
    isDue: checkIn.outcome !== 'insufficient_data' && !nextDate,
    saveDecision,
  };
}
