import type { ApiError } from '../../../functions/src/shared/ApiError';
import { createTestBackend, type TestUser } from '../../support/backend';
import { createTestCoach } from '../../support/coaching';
import { callProcedureByPath, procedures } from '../../support/procedures';
import { type ActiveMemberFixture, createActiveMember, MEMBER_PRIVATE_TEXTS } from './activeMember';
import {
  CALLER_NAMES,
  type CallerName,
  createAuthorizationTable,
  type Outcomes,
} from './authorizationTable';
import { type DumpedDocument, dumpFirestore, restoreFirestore } from './firestoreDump';

type UntypedRow = [expected: Outcomes, input?: unknown];

interface CallResult {
  outcome: string;
  responseText: string;
  documents: DumpedDocument[];
}

const backend = createTestBackend();
let fixture: ActiveMemberFixture;
let callers: Record<CallerName, TestUser | undefined>;
let rowByPath: Map<string, UntypedRow>;
let initialDocuments: DumpedDocument[];
let initialTime: number;

beforeAll(async () => {
  fixture = await createActiveMember(backend);
  callers = {
    anonymous: undefined,
    nonOwner: fixture.otherMember,
    owner: fixture.member,
    coach: fixture.coach,
    otherCoach: await createTestCoach(backend),
    moderator: fixture.moderator,
    suspended: await backend.createTestUser({ isSuspended: true }),
    deleted: await backend.createTestUser(),
  };
  await callers.deleted?.api.account.delete();
  rowByPath = new Map(
    Object.entries(createAuthorizationTable(backend, fixture)).flatMap(([routerName, rows]) =>
      Object.entries<UntypedRow>(rows).map(([name, row]) => [`${routerName}.${name}`, row]),
    ),
  );
  initialDocuments = await dumpFirestore(backend.firestore);
  initialTime = backend.services.clock.now();
});
afterAll(() => backend.close());

/** Calls the procedure on the initial state, and then restores that state. */
async function callAs(callerName: CallerName, path: string, input: unknown): Promise<CallResult> {
  const caller = callers[callerName];
  backend.services.clock.setTime(initialTime);
  const result = await callProcedureByPath(backend, { path, input, idToken: caller?.idToken }).then(
    (response: unknown) => ({ outcome: 'ok', responseText: JSON.stringify(response ?? null) }),
    (error: Partial<ApiError>) => ({ outcome: error.reason ?? String(error), responseText: '' }),
  );
  if (procedures[path]?._def.type === 'query') return { ...result, documents: initialDocuments };

  const documents = await dumpFirestore(backend.firestore);
  await restoreFirestore(backend.firestore, documents, initialDocuments);
  if (path === 'account.delete' && caller && result.outcome === 'ok') {
    await backend.auth.updateUser(caller.uid, { disabled: false });
  }
  return { ...result, documents };
}

function omitRateLimits(documents: DumpedDocument[]) {
  return documents.filter(({ name }) => !name.includes('/rateLimits/'));
}

/** Returns what only the owner may change: their records, credentials, push token and recipe text. */
function selectOwnerData(documents: DumpedDocument[]) {
  const { member, recipeId } = fixture;
  const privatePath = new RegExp(`/users/${member.uid}(/(records|credentials)/.*)?$`);
  return documents.flatMap(({ name, fields }) => {
    if (
      privatePath.test(name) ||
      JSON.stringify(fields ?? {}).includes(MEMBER_PRIVATE_TEXTS.pushToken)
    )
      return fields;
    if (!name.endsWith(`/recipes/${recipeId}`)) return [];
    const { recipe, isPublished } = fields as Record<string, unknown>;
    return { recipe, isPublished };
  });
}

test('has exactly one row for each procedure', () => {
  expect([...rowByPath.keys()].sort()).toEqual(Object.keys(procedures).sort());
});

describe.each(Object.keys(procedures))('%s', (path) => {
  const results = new Map<CallerName, CallResult>();

  beforeAll(async () => {
    const [, input] = rowByPath.get(path) ?? [];
    for (const name of CALLER_NAMES) results.set(name, await callAs(name, path, input));
  });

  test('gives each caller the outcome of its row', () => {
    const outcomes = [...results].map(([name, { outcome }]) => [name, outcome]);

    expect(Object.fromEntries(outcomes)).toEqual(rowByPath.get(path)?.[0]);
  });

  test('writes nothing for a refused caller', () => {
    for (const { documents } of [...results.values()].filter(({ outcome }) => outcome !== 'ok')) {
      expect(omitRateLimits(documents)).toEqual(omitRateLimits(initialDocuments));
    }
  });

  test("lets nobody else change the owner's data", () => {
    for (const [, { documents }] of [...results].filter(([name]) => name !== 'owner')) {
      expect(selectOwnerData(documents)).toEqual(selectOwnerData(initialDocuments));
    }
  });

  test("shows the owner's private data to nobody else", () => {
    const { message, ...secrets } = MEMBER_PRIVATE_TEXTS;
    for (const [name, { responseText }] of [...results].filter(([name]) => name !== 'owner')) {
      // The coach received the message and reported it to the moderators.
      const canReadMessage = name === 'coach' || path.startsWith('moderation.');
      const texts = [fixture.member.email, ...Object.values(secrets)];
      if (!canReadMessage) texts.push(message);
      expect(texts.filter((text) => responseText.includes(text))).toEqual([]);
    }
  });
});
