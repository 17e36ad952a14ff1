import configuration from '../../../firestore.indexes.json';
import { findServingIndexes } from '../firestore/indexRules';
import { type DocumentWrite, observeRpcs, type StructuredQuery } from '../firestore/observeRpcs';
import { getQueryShape } from '../firestore/queryShape';
import { saveUsedIndexNames } from '../firestore/usedIndexes';

// The emulator enforces no index and no TTL policy, so each backend test file checks its own RPCs.
const usedIndexNames = new Set<string>();
const violations = new Set<string>();

function checkQuery(query: StructuredQuery | null | undefined): void {
  const shape = getQueryShape(query ?? {});
  const indexNames = findServingIndexes(configuration, shape);
  if (!indexNames) violations.add(`no index serves the query ${JSON.stringify(shape)}`);
  indexNames?.forEach((indexName) => usedIndexNames.add(indexName));
}

/** The server stores times as numbers, and uses a Timestamp only where a TTL policy needs one. */
function checkTtlFields({ update }: DocumentWrite): void {
  const collectionGroup = update?.name?.split('/').at(-2);
  for (const [fieldPath, value] of Object.entries(update?.fields ?? {})) {
    const hasTtlPolicy = configuration.fieldOverrides.some(
      (override) =>
        override.ttl &&
        override.collectionGroup === collectionGroup &&
        override.fieldPath === fieldPath,
    );
    if (hasTtlPolicy !== Boolean(value.timestampValue)) {
      violations.add(`${collectionGroup}.${fieldPath} needs both a Timestamp and a TTL policy`);
    }
  }
}

observeRpcs({
  runQuery: ({ structuredQuery }) => checkQuery(structuredQuery),
  runAggregationQuery({ structuredAggregationQuery: query }) {
    // A count needs the index of its query. A sum or an average also needs its field in that index.
    if (query?.aggregations?.some(({ count }) => !count)) {
      violations.add('indexRules.ts models no aggregation other than count');
    }
    checkQuery(query?.structuredQuery);
  },
  commit: ({ writes }) => writes?.forEach(checkTtlFields),
});

afterAll(() => {
  saveUsedIndexNames(expect.getState().testPath ?? '', [...usedIndexNames]);
  expect([...violations]).toEqual([]);
});
