import type { StoredUpload } from '../database/schema/media';
import type { Context } from '../platform/context';
import { signedPaths } from './tickets';

/** A profile photo is served only as its thumbnail, which does not say where it was taken. */
export function portraitPath(ctx: Context, photo: StoredUpload | null): string | null {
  return photo && signedPaths(ctx, photo, null).thumbnailPath;
}
