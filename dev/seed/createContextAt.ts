import type { ServerContext } from '../../functions/src/context';

/** Returns `context` with a clock that always reports `time`. */
export function createContextAt(context: ServerContext, time: number): ServerContext {
  return { ...context, services: { ...context.services, clock: { now: () => time } } };
}
