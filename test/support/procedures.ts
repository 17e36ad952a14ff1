import { type AnyTRPCProcedure, callTRPCProcedure } from '@trpc/server';

import { appRouter } from '../../functions/src/router';
import type { TestBackend } from './backend';

/** tRPC keys every procedure by its whole path here, although the type is nested. */
export const procedures = appRouter._def.procedures as unknown as Record<string, AnyTRPCProcedure>;

/** Calls the procedure at `path` in process, with an `input` that need not match its type. */
export function callProcedureByPath(
  backend: TestBackend,
  { path, input, idToken }: { path: string; input: unknown; idToken: string | undefined },
): Promise<unknown> {
  return callTRPCProcedure({
    router: appRouter,
    ctx: { ...backend, idToken, clientIp: undefined },
    path,
    type: procedures[path]?._def.type ?? 'mutation',
    getRawInput: async () => input,
    signal: undefined,
    batchIndex: 0,
  });
}
