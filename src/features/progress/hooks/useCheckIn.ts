import {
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
import { useMemo } from 'react';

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
  const { days, isLoading } = useProgressDays(currentDate, CHECK_IN_WINDOW_DAYS);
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
  return {
    checkIn,
    weekDays: days.slice(-DAYS_PER_WEEK - 1, -1),
    kcalTarget,
    nextDate,
    isDue: checkIn.outcome !== 'insufficient_data' && !nextDate,
    saveDecision,
  };
}
