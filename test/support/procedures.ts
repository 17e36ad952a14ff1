import type { AnyTRPCProcedure } from '@trpc/server';

import { appRouter } from '../../functions/src/router';

/** tRPC keys every procedure by its whole path here, although the type is nested. */
export const procedures = appRouter._def.procedures as unknown as Record<string, AnyTRPCProcedure>;
