import { isDeepStrictEqual } from 'node:util';

import { DOCUMENT_ID_PATH, type IndexField, type QueryShape } from './queryShape';

interface FieldMode {
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: (FieldMode & { fieldPath: string })[];
}

/** The format of `firestore.indexes.json`. */
export interface IndexConfiguration {
  indexes: CompositeIndex[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    ttl?: boolean;
    indexes: (FieldMode & { queryScope: string })[];
  }[];
}

const AUTOMATIC_INDEXES = [
  { order: 'ASCENDING', queryScope: 'COLLECTION' },
  { order: 'DESCENDING', queryScope: 'COLLECTION' },
  { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
];

function getMode({ order, arrayConfig }: FieldMode): IndexField['mode'] {
  return (order ?? arrayConfig) as IndexField['mode'];
}

export function getIndexName({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const fieldNames = fields.map((field) => `${field.fieldPath} ${getMode(field)}`);
  return `${queryScope} ${collectionGroup} (${fieldNames.join(', ')})`;
}

/** A subfield inherits the override of its map, unless it has one of its own. */
function listSingleFieldIndexes(
  { fieldOverrides }: IndexConfiguration,
  collectionGroup: string,
  fieldPath: string,
): CompositeIndex[] {
  const [override] = fieldOverrides
    .filter((candidate) => candidate.collectionGroup === collectionGroup)
    .filter((candidate) => `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`))
    .sort((left, right) => right.fieldPath.length - left.fieldPath.length);
  return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

/**
 * An index is usable when it ends in the query's sort order and the query filters on each field
 * before that. Returns those leading fields, or `undefined` for an index that is not usable.
 */
function getServedPaths(index: CompositeIndex, shape: QueryShape): string[] | undefined {
  if (index.collectionGroup !== shape.collectionGroup) return undefined;
  if (index.queryScope !== shape.queryScope) return undefined;
  const fields = index.fields.map((field) => ({
    fieldPath: field.fieldPath,
    mode: getMode(field),
  }));
  const idMode = fields.at(-1)?.mode === 'DESCENDING' ? 'DESCENDING' : 'ASCENDING';
  fields.push({ fieldPath: DOCUMENT_ID_PATH, mode: idMode });

  const leadingFields = fields.slice(0, -shape.sortFields.length);
  const isUsable =
    isDeepStrictEqual(fields.slice(leadingFields.length), shape.sortFields) &&
    leadingFields.every(({ fieldPath, mode }) =>
      (mode === 'CONTAINS' ? shape.containsPaths : shape.equalityPaths).includes(fieldPath),
    );
  return isUsable ? leadingFields.map(({ fieldPath }) => fieldPath) : undefined;
}

/**
 * Returns the names of the indexes that serve `shape`, or `undefined` if Firestore would refuse it.
 * Follows https://firebase.google.com/docs/firestore/query-data/index-overview, which documents
 * merging for equality filters with a sort order, and not for a query with an inequality.
 */
export function findServingIndexes(
  configuration: IndexConfiguration,
  shape: QueryShape,
): string[] | undefined {
  const filterPaths = [...shape.equalityPaths, ...shape.containsPaths];
  const isIdOrder = isDeepStrictEqual(shape.sortFields, [
    { fieldPath: DOCUMENT_ID_PATH, mode: 'ASCENDING' },
  ]);
  if (filterPaths.length === 0 && isIdOrder) return [];

  const singleFieldIndexes = [...filterPaths, ...shape.sortFields.map((field) => field.fieldPath)]
    .filter((fieldPath) => fieldPath !== DOCUMENT_ID_PATH)
    .flatMap((path) => listSingleFieldIndexes(configuration, shape.collectionGroup, path));
  const usableIndexes = [...singleFieldIndexes, ...configuration.indexes].flatMap((index) => {
    const servedPaths = getServedPaths(index, shape);
    return servedPaths ? [{ name: getIndexName(index), servedPaths }] : [];
  });

  const exactIndex = usableIndexes.find((index) => index.servedPaths.length === filterPaths.length);
  if (exactIndex) return [exactIndex.name];

  const mergedIndexes = usableIndexes.filter(({ servedPaths }) => servedPaths.length > 0);
  const mergedPaths = new Set(mergedIndexes.flatMap(({ servedPaths }) => servedPaths));
  const canMerge =
    !shape.hasInequality && mergedIndexes.length > 0 && mergedPaths.size === filterPaths.length;
  return canMerge ? mergedIndexes.map(({ name }) => name) : undefined;
}
