import { shareAsync, type SharingOptions } from 'expo-sharing';

export type SharedFileType = 'pdf' | 'csv' | 'zip';

export interface ShareSheet {
  /** Recipients see the file name of `uri`. Resolves alike when the user sends or cancels. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
