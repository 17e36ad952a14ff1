import { z } from 'zod';

import type { LocalDate } from '../dates';
import type { Cuisine, Restriction } from '../diet';
import type { DailyTargets, Goal } from '../profile';
import { compareText } from '../search';
import { type AttentionReason, calculateAttentionScore } from './attention';
import type { Subscription } from './subscription';

export const MAX_CLIENT_NOTE_LENGTH = 5000;
export const clientNoteSchema = z.string().trim().max(MAX_CLIENT_NOTE_LENGTH);

export interface ClientSummary {
  memberId: string;
  threadId: string;
  name: string;
  subscription: Subscription;
  reasons: AttentionReason[];
  /** When the server computed this summary, by its own clock. */
  computedAt: number;
}

/** Those who need attention most come first. */
export function sortClients(clients: readonly ClientSummary[]): ClientSummary[] {
  return [...clients].sort(
    (left, right) =>
      calculateAttentionScore(right.reasons) - calculateAttentionScore(left.reasons) ||
      compareText(left.name, right.name),
  );
}

export interface SharedDiary {
  lastLoggedDate?: LocalDate;
  /** The logged days of the last weeks, oldest first. */
  days: { date: LocalDate; kcal: number }[];
  weights: { date: LocalDate; kg: number }[];
  targetWeightKg?: number;
}

export interface ClientDetail extends ClientSummary {
  goal?: Goal;
  cuisines: Cuisine[];
  restrictions: Restriction[];
  targets?: DailyTargets;
  note: string;
  /** Absent unless the member shares their diary. */
  diary?: SharedDiary;
}
