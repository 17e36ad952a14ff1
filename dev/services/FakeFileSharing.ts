import type { FileSharing, SharedFile } from '@/services/sharing/FileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
