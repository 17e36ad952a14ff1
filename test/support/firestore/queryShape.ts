import type { StructuredQuery } from './observeRpcs';

type Filter = NonNullable<StructuredQuery['where']>;

export const DOCUMENT_ID_PATH = '__name__';

export interface IndexField {
  fieldPath: string;
  mode: 'ASCENDING' | 'DESCENDING' | 'CONTAINS';
}

/** The parts of a query that decide which indexes it needs. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** The fields of `==` and `in` filters. */
  equalityPaths: string[];
  /** The fields of `array-contains` and `array-contains-any` filters. */
  containsPaths: string[];
  hasInequality: boolean;
  /** The explicit and the implicit sort order. The last field is the document id. */
  sortFields: IndexField[];
}

interface FieldFilter {
  fieldPath: string;
  operator: string;
}

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const CONTAINS_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

function flattenFilter({ compositeFilter, fieldFilter, unaryFilter }: Filter): FieldFilter[] {
  if (compositeFilter) {
    if (compositeFilter.op !== 'AND') {
      throw new Error(`compositeFilter.op must be "AND", received "${compositeFilter.op}"`);
    }
    return (compositeFilter.filters ?? []).flatMap(flattenFilter);
  }
  const filter = fieldFilter ?? unaryFilter;
  return filter ? [{ fieldPath: filter.field?.fieldPath ?? '', operator: String(filter.op) }] : [];
}

/** Firestore appends each unsorted inequality field, then the document id, in the last direction. */
function listSortFields({ orderBy }: StructuredQuery, inequalityPaths: string[]): IndexField[] {
  const explicitFields = (orderBy ?? []).map(({ field, direction }): IndexField => ({
    fieldPath: field?.fieldPath ?? '',
    mode: direction === 'DESCENDING' ? 'DESCENDING' : 'ASCENDING',
  }));
  const mode = explicitFields.at(-1)?.mode ?? 'ASCENDING';
  const implicitFields = [...inequalityPaths, DOCUMENT_ID_PATH]
    .filter((fieldPath) => !explicitFields.some((field) => field.fieldPath === fieldPath))
    .map((fieldPath) => ({ fieldPath, mode }));
  return [...explicitFields, ...implicitFields];
}

export function getQueryShape(query: StructuredQuery): QueryShape {
  // Every index ends in the document id, so a filter on it needs no index field.
  const filters = flattenFilter(query.where ?? {}).filter(
    ({ fieldPath }) => fieldPath !== DOCUMENT_ID_PATH,
  );
  const listPaths = (isMatch: (operator: string) => boolean): string[] => {
    const matches = filters.filter(({ operator }) => isMatch(operator));
    return [...new Set(matches.map(({ fieldPath }) => fieldPath))].sort();
  };
  const inequalityPaths = listPaths(
    (operator) => ![...EQUALITY_OPERATORS, ...CONTAINS_OPERATORS].includes(operator),
  );
  const [source] = query.from ?? [];
  return {
    collectionGroup: source?.collectionId ?? '',
    queryScope: source?.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityPaths: listPaths((operator) => EQUALITY_OPERATORS.includes(operator)),
    containsPaths: listPaths((operator) => CONTAINS_OPERATORS.includes(operator)),
    hasInequality: inequalityPaths.length > 0,
    sortFields: listSortFields(query, inequalityPaths),
  };
}
