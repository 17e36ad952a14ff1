import { localDateSchema, stepSourceIdSchema } from '@sorrel/domain';
import { z } from 'zod';

import type { AppServices } from '@/services/AppServices';
import type { StepSource } from '@/services/steps/StepSource';
import { defineDeviceState } from '@/store/deviceState/deviceState';

export type StepServices = Pick<
  AppServices,
  'clock' | 'crashReporter' | 'deviceSteps' | 'fitbitSteps'
>;

const stepConnectionSchema = z.object({
  /** `empty`: access was not refused but nothing was read, which is how HealthKit refuses. */
  status: z.enum(['connected', 'denied', 'empty', 'disconnected']),
  /** The date of the last pull that returned steps. */
  lastPullDate: localDateSchema.optional(),
});
export type StepConnection = z.infer<typeof stepConnectionSchema>;

/** A source that has never been used on this device has no entry. */
export const stepConnectionsState = defineDeviceState(
  'stepConnections',
  z.partialRecord(stepSourceIdSchema, stepConnectionSchema),
  {},
);

export function listStepSources({ deviceSteps, fitbitSteps }: StepServices): StepSource[] {
  return [deviceSteps, fitbitSteps];
}
