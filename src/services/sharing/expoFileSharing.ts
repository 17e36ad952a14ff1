import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './FileSharing';

const OPTIONS_BY_TYPE = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const expoFileSharing: FileSharing = {
  shareFile: ({ uri, name, type }) =>
    shareAsync(uri, { ...OPTIONS_BY_TYPE[type], dialogTitle: name }),
};
