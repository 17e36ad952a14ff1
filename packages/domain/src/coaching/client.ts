import { z } from 'zod';

import type { LocalDate } from '../dates';
import type { Cuisine, Restriction } from '../diet';
import type { DailyTargets, Goal } from '../profile';
import type { AttentionReason } from './attention';
import type { Subscription } from './subscription';

export const MAX_CLIENT_NOTE_LENGTH = 5000;
export const clientNoteSchema = z.string().trim().max(MAX_CLIENT_NOTE_LENGTH);

export interface ClientSummary {
  memberId: string;
  threadId: string;
  name: string;
  subscription: Subscription;
  reasons: AttentionReason[];
}

export interface SharedDiary {
  lastLoggedDate?: LocalDate;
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
