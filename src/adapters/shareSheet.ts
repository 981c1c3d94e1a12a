export type SharedFileType = 'pdf' | 'csv' | 'zip';

export interface ShareSheet {
  /** Recipients see the file name of `uri`. Resolves alike when the user sends or cancels. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}
