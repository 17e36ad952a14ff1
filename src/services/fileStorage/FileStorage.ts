/**
 * The app's private files. A path is relative to the root, which is "", and uses "/". Files in
 * `<directory>/<uid>/`, such as `photos/<uid>/<id>.jpg`, are erased with that account.
 */
export interface FileStorage {
  exists(path: string): Promise<boolean>;
  /** Returns the names of the files and directories in `directory`; none when it is absent. */
  list(directory: string): Promise<string[]>;
  /** Returns `null` when the file is absent. */
  readText(path: string): Promise<string | null>;
  /** Returns `null` when the file is absent. */
  readBase64(path: string): Promise<string | null>;
  /** Returns `null` when the file is absent. */
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Creates parent directories. An interruption never leaves a partly written file at `path`. */
  writeText(path: string, text: string): Promise<void>;
  /** Adds `text` to the end of an existing file. It is not atomic. */
  appendText(path: string, text: string): Promise<void>;
  /** As `appendText`, for binary content. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Copies the file at `sourceUri`, such as a camera's temporary photo, to `path`. */
  importFile(path: string, sourceUri: string): Promise<void>;
  /** Returns a URI for an image view or the share sheet. It is valid until the app closes. */
  getUri(path: string): Promise<string>;
  /** Removes a file, or a directory with its content. An absent path is not an error. */
  remove(path: string): Promise<void>;
}
