import type { Dependencies } from './dependencies';

/** The cache directory of the copies and exports that are handed to other apps. */
export const SHARED_FILES_DIRECTORY = 'Shared';

/**
 * Returns a new URI that ends in `fileName`, the name that a recipient sees. The receiving app may
 * read the file late, so it stays until the next launch or deletion, and is never overwritten.
 */
export function createSharedFileUri(
  { fileStore, createUuid }: Dependencies,
  fileName: string,
): string {
  return fileStore.getCacheUri(`${SHARED_FILES_DIRECTORY}/${createUuid()}/${fileName}`);
}
