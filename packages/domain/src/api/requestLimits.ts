/** The server refuses a larger batch, so the app splits its calls at this size. */
export const MAX_CALLS_PER_BATCH = 20;
