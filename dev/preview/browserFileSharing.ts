import type { FileSharing } from '@/services/sharing/FileSharing';

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
