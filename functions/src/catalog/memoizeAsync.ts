/** Calls `load` once and shares its result. A rejection is not kept, so the next call retries. */
export function memoizeAsync<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
