const MAX_IN_FILTER_VALUE_COUNT = 30;

/** Splits `values` into lists that each fit one Firestore `in` filter. */
export function splitForInFilter(values: readonly string[]): string[][] {
  const lists: string[][] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += MAX_IN_FILTER_VALUE_COUNT) {
    lists.push(values.slice(startIndex, startIndex + MAX_IN_FILTER_VALUE_COUNT));
  }
  return lists;
}
