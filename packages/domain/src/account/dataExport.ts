import { z } from 'zod';

/** One Firestore path segment. A purchase's id can hold "." and ":". */
const cursorIdSchema = z.string().regex(/^(?!__|\.)[\w.:-]{1,200}$/);

/** The parts of a data export that the server sends page by page, in the order of the file. */
export const exportSectionSchema = z.enum([
  'publishedRecipes',
  'comments',
  'likes',
  'reports',
  'moderationDecisions',
  'subscriptions',
  'messages',
  'assignedMealPlans',
  'purchases',
  'hostedClasses',
  'classBookings',
  'classVisits',
  'notices',
  'devices',
  'photos',
]);
export type ExportSection = z.infer<typeof exportSectionSchema>;

/** An app that does not know every section is refused, because its file would be incomplete. */
export const startExportRequestSchema = z.object({
  pagedSections: z.array(exportSectionSchema).length(exportSectionSchema.options.length),
});
export type StartExportRequest = z.infer<typeof startExportRequestSchema>;

/** Where a section continues. The empty object is its start. */
export const exportCursorSchema = z.object({
  /** The subscription to continue with, in a section that spans several. */
  threadId: cursorIdSchema.optional(),
  /** The id of the last document of the previous page. */
  documentId: cursorIdSchema.optional(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  items: object[];
  nextCursor: ExportCursor | null;
}

export interface ExportSummary {
  /** The top-level properties of the export that are not paged. */
  sections: Record<string, object | null>;
  /** The sync cursor after the member's last record, from which the app calculates progress. */
  lastRecordSequence: number;
}
