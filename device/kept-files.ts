import { Directory, File, Paths } from 'expo-file-system';

import type { Shot } from './camera';
import { newId } from './new-id';
import { uploadForm } from './upload-form';

const FOLDER = 'unsent';

// iOS moves the app's folder at every update, so a file is remembered by name and never by address.
const fileNamed = (name: string): File => new File(Paths.document, FOLDER, name);

/** Moves a shot out of the camera's cache into storage that lasts. */
export async function keepFile({ uri }: Shot): Promise<{ name: string; bytes: number }> {
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
  const shot = new File(uri);
  const kept = { name: newId() + shot.extension, bytes: shot.size };
  await shot.move(fileNamed(kept.name));
  return kept;
}

/** The address at which an image view or a player finds the file, unless it is gone. */
export async function keptFileUri(name: string): Promise<string | undefined> {
  const file = fileNamed(name);
  return file.exists ? file.uri : undefined;
}

/** The file as the body of an upload, unless it is gone. */
export async function keptFileForm(name: string): Promise<FormData | undefined> {
  const uri = await keptFileUri(name);
  return uri ? uploadForm(name, { uri }) : undefined;
}

export async function dropFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
