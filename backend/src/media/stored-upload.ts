import type { MediaKind } from '@/contract/media/shapes';

/** An upload in the media store. Removing its `folder` removes all of it. */
export interface StoredUpload {
  folder: string;
  kind: MediaKind;
  contentType: string;
  bytes: number;
  sha256: string;
  /** Null for a video, which has no thumbnail. */
  thumbnailBytes: number | null;
}

export function keyOf(folder: string, version: 'original' | 'thumbnail'): string {
  return folder + version;
}
