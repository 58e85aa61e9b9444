import * as ImagePicker from 'expo-image-picker';

import type { MediaKind } from '@/contract/media/shapes';

/** What the camera made, still in a place that the system may clear. `file` is there only in a browser. */
export type Shot = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'file'>;

const OPTIONS: Record<MediaKind, ImagePicker.ImagePickerOptions> = {
  // Compressing also makes the picture a JPEG on every phone.
  photo: { mediaTypes: 'images', quality: 0.7 },
  // A minute fits the upload limit at the rates that phones record at by default.
  video: {
    mediaTypes: 'videos',
    videoMaxDuration: 60,
  },
};

/** Opens the camera. Evidence never comes from the gallery. */
export async function shoot(kind: MediaKind): Promise<Shot | 'denied' | 'cancelled'> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    const { assets } = await ImagePicker.launchCameraAsync({
      ...OPTIONS[kind],
      cameraType: ImagePicker.CameraType.back,
    });
    return assets?.[0] ?? 'cancelled';
  } catch (error) {
    // Up to Android 9 the picker asks for storage as well.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/** The shot that was made while Android, short of memory, had ended the app behind the camera. */
export async function interruptedShot(): Promise<Shot | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
