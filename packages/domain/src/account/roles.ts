import { z } from 'zod';

export const roleSchema = z.enum(['member', 'coach', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

/** The custom claims of an account. Only the server writes them; a new account has none. */
export const accountClaimsSchema = z.object({
  role: roleSchema.default('member'),
  isSuspended: z.boolean().default(false),
});
export type AccountClaims = z.infer<typeof accountClaimsSchema>;
