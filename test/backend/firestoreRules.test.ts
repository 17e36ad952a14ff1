import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const OWNER_ID = 'owner';
const DOCUMENT_PATHS = [
  `users/${OWNER_ID}`,
  `users/${OWNER_ID}/records/entry`,
  'subscriptions/subscription',
  'recipes/recipe',
];

let testEnvironment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: 'demo-sorrel-rules',
    firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const documentPath of DOCUMENT_PATHS) {
      await firestore.doc(documentPath).set({ userId: OWNER_ID });
    }
  });
});

afterAll(() => testEnvironment.cleanup());

describe.each([
  ['an anonymous user', () => testEnvironment.unauthenticatedContext()],
  ['another member', () => testEnvironment.authenticatedContext('other-member')],
  ['the owner', () => testEnvironment.authenticatedContext(OWNER_ID)],
  ['a moderator', () => testEnvironment.authenticatedContext('moderator', { role: 'moderator' })],
])('%s', (_callerName, createContext) => {
  test.each(DOCUMENT_PATHS)('cannot read %s or list its collection', async (documentPath) => {
    const document = createContext().firestore().doc(documentPath);

    await assertFails(document.get());
    await assertFails(document.parent.get());
  });

  test.each(DOCUMENT_PATHS)('cannot update or delete %s or add a sibling', async (documentPath) => {
    const document = createContext().firestore().doc(documentPath);

    await assertFails(document.update({ role: 'moderator' }));
    await assertFails(document.delete());
    await assertFails(document.parent.add({ userId: OWNER_ID }));
  });
});
