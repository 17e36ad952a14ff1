import { type CodePurpose, SIGN_IN_CODE_LIFETIME_MINUTES } from '@sorrel/domain';

import type { Mail } from '../mail/Mailer';

const INTRODUCTION_BY_PURPOSE: Record<CodePurpose, string> = {
  sign_in: 'Here is your code to sign in to Sorrel:',
  verify_email: 'Here is your code to confirm this address for your Sorrel account:',
  reset_password: 'Here is your code to choose a new Sorrel password:',
  delete_account: 'Here is your code to delete your Sorrel account and all of its data:',
};

export function createCodeMail(email: string, purpose: CodePurpose, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Sorrel code`,
    text: [
      INTRODUCTION_BY_PURPOSE[purpose],
      code,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Nobody from Sorrel will ever ask you for it.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  };
}
