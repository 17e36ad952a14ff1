import { codePurposeSchema, emailSchema, passwordSchema, signInCodeSchema } from '@sorrel/domain';
import { z } from 'zod';

import { uidSchema } from '../account/otherAccount';
import { createRouter, memberProcedure, publicProcedure } from '../trpc';
import { consumeCode, issueCode } from './signInCodes';
import { createTokenForVerifiedEmail, isAccountDeleted } from './verifiedAccount';

const emailAndCodeSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const signInRouter = createRouter({
  requestCode: publicProcedure
    .input(z.object({ email: emailSchema, purpose: codePurposeSchema }))
    .mutation(({ ctx, input }) => issueCode(ctx, input)),

  verifyCode: publicProcedure.input(emailAndCodeSchema).mutation(async ({ ctx, input }) => {
    await consumeCode(ctx, { email: input.email, purpose: 'sign_in' }, input.code);
    return { customToken: await createTokenForVerifiedEmail(ctx.auth, input.email) };
  }),

  resetPassword: publicProcedure
    .input(emailAndCodeSchema.extend({ password: passwordSchema }))
    .mutation(async ({ ctx, input: { email, code, password } }) => {
      await consumeCode(ctx, { email, purpose: 'reset_password' }, code);
      return { customToken: await createTokenForVerifiedEmail(ctx.auth, email, password) };
    }),

  /** Public, because the device that asks has lost its session. */
  isAccountDeleted: publicProcedure
    .input(z.object({ uid: uidSchema }))
    .query(({ ctx, input }) => isAccountDeleted(ctx.accountLoader, input.uid)),

  /** The caller holds both the session and the mailbox, so the password is kept. */
  verifyEmail: memberProcedure
    .input(z.object({ code: signInCodeSchema }))
    .mutation(async ({ ctx, input }) => {
      const email = emailSchema.parse(ctx.caller.email);
      await consumeCode(ctx, { email, purpose: 'verify_email' }, input.code);
      await ctx.auth.updateUser(ctx.caller.uid, { emailVerified: true });
    }),
});
