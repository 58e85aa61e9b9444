import * as ImagePicker from 'expo-image-picker';

import { uploadForm } from './upload-form';

/** A chosen picture: where to show it from, and the body of its upload. */
export interface ChosenPortrait {
  uri: string;
  form: FormData;
}

/** Opens the system's picker, which needs no permission. Cropping also turns an iPhone's HEIC into a JPEG. */
export async function choosePortrait(): Promise<ChosenPortrait | undefined> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.7,
  });
  if (!assets?.[0]) return undefined;
  const { uri, file } = assets[0];
  return { uri, form: uploadForm('portrait', file ?? { uri }) };
}
