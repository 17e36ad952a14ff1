import { findBlockedWord } from '../community/wordFilter';
import { ApiError } from '../shared/ApiError';

/** An approved coach publishes edits without review, so they pass the community's word filter. */
export function assertAcceptableText(texts: readonly string[]): void {
  if (findBlockedWord(texts) === undefined) return;
  throw new ApiError('BAD_REQUEST', 'blocked_word', 'a text field contains a filtered word');
}
