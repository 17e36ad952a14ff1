/** A part of a record's data that is edited and merged on its own. */
export interface DataPart<Data> {
  /** It is synced and stored, so it never changes. */
  name: string;
  read: (data: Data) => unknown;
  /** Returns `target` with this part of `source`. */
  copy: (source: Data, target: Data) => Data;
}

export interface PartLayout<Data> {
  parts: DataPart<Data>[];
  /**
   * Returns a new record as it is before any edit. Without it, the later of two concurrent
   * creations wins whole.
   */
  createUneditedData?: (data: Data) => Data;
}

/** Compares as JSON, so the values must have come from one schema, which fixes their key order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a part for each of `groups`, and one for each of `fields` that is in no group. */
export function createFieldParts<Data>(
  fields: readonly (keyof Data & string)[],
  groups: Record<string, (keyof Data)[]>,
): DataPart<Data>[] {
  const groupedFields = Object.values(groups).flat();
  const singleFields = fields
    .filter((field) => !groupedFields.includes(field))
    .map((field): [string, (keyof Data)[]] => [field, [field]]);
  return [...Object.entries(groups), ...singleFields].map(([name, partFields]) => ({
    name,
    read: (data) => partFields.map((field) => data[field]),
    copy: (source, target) => ({
      ...target,
      ...Object.fromEntries(partFields.map((field) => [field, source[field]])),
    }),
  }));
}
