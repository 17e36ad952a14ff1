/** Two versions of a record, each made without knowledge of the other. */
export interface ConcurrentEdits<Data> {
  /** The version that both were made on. Absent when both devices created the record. */
  base?: Data;
  earlier: Data;
  later: Data;
}

/** Compares as JSON, so the values must have come from one schema, which fixes their key order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the later version of a part of the record, unless only the earlier edit changed it. */
export function mergePart<Data, Part>(
  { base, earlier, later }: Required<ConcurrentEdits<Data>>,
  selectPart: (data: Data) => Part,
): Part {
  return isSameJson(selectPart(later), selectPart(base)) ? selectPart(earlier) : selectPart(later);
}
