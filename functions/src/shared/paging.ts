import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

/** `<sortValue>:<documentId>` of the last document of the previous page. */
export const pageCursorSchema = z.string().regex(/^-?\d{1,20}(\.\d{1,20})?:(?!__)[\w-]{1,200}$/);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageRequest {
  /** A numeric field. The document id breaks ties, which needs no extra index field. */
  sortField: string;
  direction: 'asc' | 'desc';
  pageSize: number;
  cursor?: string;
}

function startAfterCursor(query: Query, cursor: string): Query {
  const [sortValue, documentId] = cursor.split(':');
  return query.startAfter(Number(sortValue), documentId);
}

/** Reads one page of a collection query, at a cost of at most `pageSize + 1` reads. */
export async function readPage(
  query: Query,
  { sortField, direction, pageSize, cursor }: PageRequest,
): Promise<Page<QueryDocumentSnapshot>> {
  const sorted = query.orderBy(sortField, direction).orderBy(FieldPath.documentId(), direction);
  const remaining = cursor ? startAfterCursor(sorted, cursor) : sorted;
  const { docs } = await remaining.limit(pageSize + 1).get();
  const items = docs.slice(0, pageSize);
  const lastItem = docs.length > pageSize ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? `${lastItem.get(sortField) as number}:${lastItem.id}` : null,
  };
}
