import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

const YEAR_MS = 365 * millisecondsInDay;

/** Errors of a device clock, on both sides of the server's five-minute limit. */
export const clockSkewArbitrary = fc.constantFrom(
  0,
  4 * millisecondsInMinute,
  9 * millisecondsInMinute,
  -millisecondsInMinute,
  YEAR_MS,
  -YEAR_MS,
);

/** Values for `SimulatedDevice.faults`. */
export const networkFaultsArbitrary = fc.array(
  fc.constantFrom(null, 'dropRequest' as const, 'dropResponse' as const),
  { maxLength: 3 },
);

/** The storage writes that a step completes before the app is killed, or `null` for no kill. */
export const killWriteCountArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant(null) },
  fc.nat(7),
);
