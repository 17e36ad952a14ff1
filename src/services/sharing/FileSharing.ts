export interface SharedFile {
  uri: string;
  name: string;
  type: 'csv' | 'json' | 'zip';
}

export interface FileSharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the file was shared. */
  shareFile(file: SharedFile): Promise<void>;
}
