import * as ImagePicker from 'expo-image-picker';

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
  const form = new FormData();
  // A browser hands over a file, and React Native reads a part from its `uri`.
  form.append(
    'file',
    file ?? ({ uri, name: 'portrait', type: 'application/octet-stream' } as unknown as Blob),
  );
  return { uri, form };
}
