import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 25;

/** Processes every match, a page at a time. `processMatch` has to make its document stop matching `query`. */
export async function drainQuery<Data>(
  query: Query<Data>,
  processMatch: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    await Promise.all(docs.map(processMatch));
    if (docs.length < PAGE_SIZE) return;
  }
}

export function deleteMatches<Data>(query: Query<Data>): Promise<void> {
  return drainQuery(query.select(), ({ ref }) => ref.delete());
}
