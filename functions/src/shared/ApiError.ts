import { type TRPC_ERROR_CODE_KEY, TRPCError } from '@trpc/server';

/** A refusal that the app can explain. `reason` reaches the client as `error.data.reason`. */
export class ApiError extends TRPCError {
  constructor(
    code: TRPC_ERROR_CODE_KEY,
    readonly reason: string,
    message: string,
  ) {
    super({ code, message });
  }
}
