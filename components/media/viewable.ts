import { backendUrl } from '@/api/client';
import type { Media, MediaKind } from '@/contract/media/shapes';

/** A photo or a video as a screen shows it, whether it is on the server or still on the phone. */
export interface Viewable {
  /** The same for the same bytes. */
  key: string;
  kind: MediaKind;
  uri: string | undefined;
  thumbnailUri: string | undefined;
}

export function viewableOf({ sha256, kind, path, thumbnailPath }: Media): Viewable {
  return {
    key: sha256,
    kind,
    uri: backendUrl(path),
    thumbnailUri: thumbnailPath ? backendUrl(thumbnailPath) : undefined,
  };
}
