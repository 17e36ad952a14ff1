import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { grantModerator } from './grantModerator';

async function runCommand([projectId, email]: string[]): Promise<void> {
  if (!projectId || !email)
    throw new Error('usage: npm run grant-moderator -- <projectId> <email>');
  await grantModerator(getAuth(initializeApp({ projectId })), email);
  console.log(`${email} is now a moderator of ${projectId}`);
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
