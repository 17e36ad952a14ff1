import type { ExportCursor, ExportPage } from '@sorrel/domain';
import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';

export type ExportPageReader = (
  context: ServerContext,
  uid: string,
  cursor: ExportCursor,
) => Promise<ExportPage>;

const DEFAULT_PAGE_SIZE = 300;

/** Pages by document id, so that an equality filter needs no composite index. */
export async function readExportPage<Data>(
  query: Query<Data>,
  { documentId }: ExportCursor,
  toItem: (snapshot: QueryDocumentSnapshot<Data>) => object | Promise<object>,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<ExportPage> {
  const sorted = query.orderBy(FieldPath.documentId()).limit(pageSize);
  const { docs } = await (documentId ? sorted.startAfter(documentId) : sorted).get();
  return {
    items: await Promise.all(docs.map(async (snapshot) => toItem(snapshot))),
    nextCursor: docs.length === pageSize ? { documentId: docs.at(-1)?.id } : null,
  };
}
