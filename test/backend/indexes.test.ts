import { CUISINES, RESTRICTIONS } from '@sorrel/domain';

import configuration from '../../firestore.indexes.json';
import { createTestBackend } from '../support/backend';
import { findServingIndexes } from '../support/firestore/indexRules';
import { observeRpcs, type StructuredQuery } from '../support/firestore/observeRpcs';
import { getQueryShape } from '../support/firestore/queryShape';

const backend = createTestBackend();
afterAll(() => backend.close());

describe('firestore.indexes.json', () => {
  test('stays within the 200 composite indexes and 200 field overrides of a database', () => {
    expect(configuration.indexes.length).toBeLessThanOrEqual(200);
    expect(configuration.fieldOverrides.length).toBeLessThanOrEqual(200);
  });

  test.each(['newest', 'most_liked'] as const)('serves every feed filter for %s', async (sort) => {
    const { api } = await backend.createTestUser();
    const queries: StructuredQuery[] = [];
    const stopObserving = observeRpcs({
      runQuery: ({ structuredQuery }) => queries.push(structuredQuery ?? {}),
    });

    await api.community.listFeed({ sort, cuisine: CUISINES[0], restrictions: [...RESTRICTIONS] });
    stopObserving();

    const indexNames = findServingIndexes(configuration, getQueryShape(queries[0] ?? {}));
    expect(indexNames).toHaveLength(RESTRICTIONS.length + 2);
  });
});
