import { z } from 'zod';

import type { Person } from './publishedRecipe';

export const MAX_COMMENT_LENGTH = 500;

export const commentTextSchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);

export interface RecipeComment {
  /** Chosen by the author, which makes a retry idempotent. */
  id: string;
  author: Person;
  text: string;
  createdAt: number;
}
