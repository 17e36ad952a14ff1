import { z } from 'zod';

/** The parts of a data export that the server sends page by page, in the order of the file. */
export const exportSectionSchema = z.enum([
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
