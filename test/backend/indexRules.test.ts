import { findServingIndexes, type IndexConfiguration } from '../support/firestore/indexRules';
import type { StructuredQuery } from '../support/firestore/observeRpcs';
import { getQueryShape } from '../support/firestore/queryShape';

function createIndex(...fields: string[]) {
  return {
    collectionGroup: 'cities',
    queryScope: 'COLLECTION',
    fields: fields.map((field) => {
      const [fieldPath = '', mode] = field.split(' ');
      return mode === 'CONTAINS' ? { fieldPath, arrayConfig: mode } : { fieldPath, order: mode };
    }),
  };
}

const CONFIGURATION: IndexConfiguration = {
  indexes: [
    createIndex('country ASCENDING', 'rating DESCENDING'),
    createIndex('state ASCENDING', 'rating DESCENDING'),
    createIndex('tags CONTAINS', 'size ASCENDING'),
  ],
  fieldOverrides: [
    { collectionGroup: 'cities', fieldPath: 'details', indexes: [] },
    {
      collectionGroup: 'cities',
      fieldPath: 'code',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
  ],
};

/** Each clause is `<field> <operator or direction>`. */
function isServed(clauses: string[], allDescendants = false) {
  const parts = clauses.map((clause) => {
    const [fieldPath, keyword = ''] = clause.split(' ');
    return { field: { fieldPath }, keyword, isOrder: keyword.endsWith('SCENDING') };
  });
  const filters = parts
    .filter(({ isOrder }) => !isOrder)
    .map(({ field, keyword }) => ({ fieldFilter: { field, op: keyword } }));
  const query = {
    from: [{ collectionId: 'cities', allDescendants }],
    where: { compositeFilter: { op: 'AND', filters } },
    orderBy: parts
      .filter(({ isOrder }) => isOrder)
      .map(({ field, keyword }) => ({ field, direction: keyword })),
  } as StructuredQuery;
  return findServingIndexes(CONFIGURATION, getQueryShape(query)) !== undefined;
}

test.each([
  ['no filter', []],
  ['a range on one field', ['size GREATER_THAN', 'size DESCENDING']],
  ['equalities, by merging automatic indexes', ['name EQUAL', 'size IN']],
  ['an equality sorted by document id', ['name EQUAL', '__name__ ASCENDING']],
  ['`in` with a sort order', ['country IN', 'rating DESCENDING']],
  ['merged composite indexes', ['country EQUAL', 'state EQUAL', 'rating DESCENDING']],
  ['array-contains with a range', ['tags ARRAY_CONTAINS', 'size LESS_THAN']],
])('accepts %s', (_name, clauses) => {
  expect(isServed(clauses)).toBe(true);
});

test.each([
  ['an equality with a sort order and no index', ['name EQUAL', 'rating DESCENDING']],
  ['the opposite direction', ['country EQUAL', 'rating ASCENDING']],
  ['an inequality, which sorts ascending', ['country EQUAL', 'rating NOT_EQUAL']],
  ['a merge that leaves a filter out', ['country EQUAL', 'name EQUAL', 'rating DESCENDING']],
  [
    'a merge with an inequality',
    ['country EQUAL', 'state EQUAL', 'rating LESS_THAN', 'rating DESCENDING'],
  ],
  ['an equality on an array-contains index', ['tags EQUAL', 'size ASCENDING']],
  ['two sort fields', ['name ASCENDING', 'size ASCENDING']],
  ['descending document ids', ['__name__ DESCENDING']],
  ['a subfield of an exempted map', ['details.area EQUAL']],
  ['a scope that an override removed', ['code EQUAL']],
])('refuses %s', (_name, clauses) => {
  expect(isServed(clauses)).toBe(false);
});

test('serves a collection group only through an override', () => {
  expect([isServed(['code EQUAL'], true), isServed(['name EQUAL'], true)]).toEqual([true, false]);
});
