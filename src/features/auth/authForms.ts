import { emailSchema, passwordSchema, signInCodeSchema } from '@sorrel/domain';
import { z } from 'zod';

export const emailFormSchema = z.object({ email: emailSchema });
export const codeFormSchema = z.object({ code: signInCodeSchema });
export const signInFormSchema = emailFormSchema.extend({ password: z.string().min(1) });
export const signUpFormSchema = emailFormSchema.extend({ password: passwordSchema });
export const newPasswordFormSchema = codeFormSchema.extend({ password: passwordSchema });
