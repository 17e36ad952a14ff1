/** Far above any valid input. Deeper JSON overflows the stack when tRPC serializes the body. */
const MAX_DEPTH = 32;
const MAX_ENTRY_COUNT = 5000;

/** Checks the nesting of parsed JSON, and the entry count of each of its arrays and objects. */
export function isWithinStructureLimits(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  return (
    depth < MAX_DEPTH &&
    children.length <= MAX_ENTRY_COUNT &&
    children.every((child) => isWithinStructureLimits(child, depth + 1))
  );
}
