import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { documentIdSchema } from '../shared/documentId';

export const exportCursorSchema = z.object({
  /** The subscription to continue with, in a section that spans several. */
  threadId: documentIdSchema.optional(),
  /** The id of the last document of the previous page. A purchase's id can hold "." and ":". */
  documentId: z
    .string()
    .regex(/^(?!__|\.)[\w.:-]{1,200}$/)
    .optional(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  items: object[];
  nextCursor: ExportCursor | null;
}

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
