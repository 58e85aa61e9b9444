// Where things lie in the media store.

/** Holds all the uploads of an organisation or of a user, so that they can be erased together. */
export function folderOf(owners: 'organisations' | 'users', id: string): string {
  return `${owners}/${id}/`;
}

export function fileKey(folder: string, version: 'original' | 'thumbnail'): string {
  return folder + version;
}

export function isMissingFile(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}
