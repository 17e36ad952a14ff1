import { z } from 'zod';

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  SIGN_IN_CODE_KEY: z.string().min(32),
  ENTITLEMENT_PUBLIC_KEY: z.string().min(1).optional(),
  FITBIT_CLIENT_ID: z.string().min(1).optional(),
  FITBIT_CLIENT_SECRET: z.string().min(1).optional(),
  FITBIT_REDIRECT_URI: z.url({ protocol: /^https$/ }).optional(),
  APNS: z
    .object({
      url: z.url().default('https://api.push.apple.com'),
      bundleId: z.string(),
      teamId: z.string(),
      keyId: z.string(),
      privateKey: z.string(),
    })
    .optional(),
});

export type ServerEnvironment = z.infer<typeof environmentSchema>;

export function parseServerEnvironment(variables: Record<string, unknown>): ServerEnvironment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`invalid functions configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
