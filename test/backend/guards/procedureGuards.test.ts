import { type TRPCError } from '@trpc/server';

import { createTestBackend, type TestUser } from '../../support/backend';
import { observeRpcs } from '../../support/firestore/observeRpcs';
import { callProcedureByPath, procedures } from '../../support/procedures';
import { createActiveMember } from '../account/activeMember';
import { createAuthorizationTable, type Outcomes } from '../account/authorizationTable';

const INVALID_SEGMENTS = ['a/b', '..', '__id__', ''];
/** A longer input, such as a meal plan, repeats the same fields. */
const MAX_FIELD_DEPTH = 2;

const UNLIMITED_MUTATIONS = {
  'changes only what the caller owns': [
    'account.delete',
    'blocks.remove',
    'chat.markRead',
    'clients.saveNote',
    'fitbit.disconnect',
    'notices.markRead',
    'notices.unregisterDevice',
    'subscriptions.setDiarySharing',
    'sync.push',
  ],
  'undoes a limited mutation': [
    'community.deleteComment',
    'community.unpublish',
    'subscriptions.cancelFreePlan',
  ],
  'counts against the five attempts of a code': [
    'signIn.resetPassword',
    'signIn.verifyCode',
    'signIn.verifyEmail',
  ],
  'is counted once its signature is verified': ['billing.deliverEntitlement'],
  'writes at most once in 30 seconds': ['classes.enterRoom'],
  'needs the moderator role': ['coachReview.decide', 'moderation.decide', 'moderation.reinstate'],
};

const backend = createTestBackend();
const requestByPath = new Map<string, { caller: TestUser; input: unknown }>();

beforeAll(async () => {
  const fixture = await createActiveMember(backend);
  const { member: owner, otherMember: nonOwner, coach, moderator } = fixture;
  const callers = Object.entries({ nonOwner, owner, coach, moderator });
  for (const [routerName, rows] of Object.entries(createAuthorizationTable(backend, fixture))) {
    for (const [name, [outcomes, input]] of Object.entries<[Outcomes, unknown?]>(rows)) {
      const [, caller = owner] =
        callers.find(([callerName]) => outcomes[callerName as keyof Outcomes] === 'ok') ?? [];
      requestByPath.set(`${routerName}.${name}`, { caller, input });
    }
  }
});
afterAll(() => backend.close());

/** Returns `OK` or the error code. */
function callProcedure(path: string, input: unknown): Promise<string> {
  const idToken = requestByPath.get(path)?.caller.idToken;
  return callProcedureByPath(backend, { path, input, idToken }).then(
    () => 'OK',
    (error: TRPCError) => error.code,
  );
}

/** Returns each copy of `value` that has `replacement` for one of its strings. */
function listVariants(value: unknown, replacement: string, depth = 0): unknown[] {
  if (typeof value === 'string') return [replacement];
  if (typeof value !== 'object' || value === null || depth === MAX_FIELD_DEPTH) return [];
  if (Array.isArray(value)) return listVariants(value[0], replacement, depth).map((item) => [item]);
  return Object.entries(value).flatMap(([key, child]) =>
    listVariants(child, replacement, depth + 1).map((variant) => ({ ...value, [key]: variant })),
  );
}

test('counts every mutation against a rate limit of its own, unless it is listed with a reason', async () => {
  const exemptPaths = Object.values(UNLIMITED_MUTATIONS).flat();
  const unlimitedPaths: string[] = [];
  for (const [path, { input }] of requestByPath) {
    if (procedures[path]?._def.type !== 'mutation' || exemptPaths.includes(path)) continue;
    const readPaths: string[] = [];
    const stopObserving = observeRpcs({
      batchGetDocuments: ({ documents }) => readPaths.push(...(documents ?? [])),
    });
    await callProcedure(path, input);
    stopObserving();
    if (!readPaths.some((name) => name.includes('/rateLimits/'))) unlimitedPaths.push(path);
  }

  expect(unlimitedPaths).toEqual([]);
});

test.each(INVALID_SEGMENTS)(
  'never fails with a server error when a string is "%s"',
  async (text) => {
    const failures: [string, unknown][] = [];
    for (const [path, { input }] of requestByPath) {
      const inputWithCursor = input instanceof Object ? { cursor: '1:id', ...input } : input;
      for (const variant of listVariants(path.includes('.list') ? inputWithCursor : input, text)) {
        const code = await callProcedure(path, variant);
        if (code === 'INTERNAL_SERVER_ERROR') failures.push([path, variant]);
      }
    }

    expect(failures).toEqual([]);
  },
);
