/** Where an export sends its text. Each call ends a slice of work, after which the UI can render. */
export interface ExportOutput {
  appendText: (text: string) => Promise<void>;
  /** `fraction` is between 0 and 1. Rejects when the export has been cancelled. */
  reportProgress: (fraction: number) => Promise<void>;
}
