/** Where an export sends its content. */
export interface ExportOutput {
  appendText: (text: string) => Promise<void>;
  appendBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** `fraction` is between 0 and 1. Lets the UI run, and rejects if the export was cancelled. */
  reportProgress: (fraction: number) => Promise<void>;
}
