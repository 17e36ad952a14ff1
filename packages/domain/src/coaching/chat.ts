import { z } from 'zod';

import type { LocalDate } from '../dates';
import type { CoachSummary } from './coach';
import type { CoachPlan } from './coachPlan';
import type { Subscription } from './subscription';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

export type ChatContent =
  { type: 'text'; text: string } | { type: 'mealPlan'; weekStart: LocalDate; averageKcal: number };

export interface ChatMessage {
  /** Chosen by the sender, which makes a retry idempotent. */
  id: string;
  senderId: string;
  /** Counts from 1 within a thread, without gaps; it is the paging and polling cursor. */
  sequence: number;
  at: number;
  content: ChatContent;
}

export type ChatSide = 'member' | 'coach';

export interface ReadReceipt {
  /** The last message that was read, or 0. */
  sequence: number;
  at: number;
}

/** A subscription and its chat, as one of the two participants sees them. */
export interface ChatThread {
  id: string;
  side: ChatSide;
  member: { id: string; name: string };
  coach: Pick<CoachSummary, 'id' | 'name' | 'kind' | 'photoId'> & { isAvailable: boolean };
  subscription: Subscription;
  /** The subscribed plan at its current price; absent once it is retired. */
  renewalPlan?: CoachPlan;
  ownRating?: number;
  lastMessage?: ChatMessage;
  unreadCount: number;
  peerReadReceipt: ReadReceipt;
}

/** A member and a coach have one subscription and one chat thread, which share this id. */
export function getThreadId(memberId: string, coachId: string): string {
  return `${memberId}_${coachId}`;
}

/** Returns whether the thread accepts messages and its assigned plans can be opened. */
export function isThreadOpen({ subscription, coach }: ChatThread): boolean {
  return subscription.status !== 'expired' && coach.isAvailable;
}
