/** The device's storage failed to provide the data that an account needs in order to open. */
export class StorageReadError extends Error {
  constructor(cause: unknown) {
    super('reading the account from storage failed', { cause });
  }
}
