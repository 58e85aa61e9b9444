import { createStore, del, get, set } from 'idb-keyval';

import type { Shot } from './camera';
import { newId } from './new-id';
import { uploadForm } from './upload-form';

const store = createStore('unsent', 'files');
const addresses = new Map<string, string>();

export async function keepFile({ file }: Shot): Promise<{ name: string; bytes: number }> {
  if (!file) throw new Error('The browser handed over no file.');
  const name = newId();
  // A stored `File` may only point at the camera's temporary one, so the bytes are copied.
  await set(name, new Blob([await file.arrayBuffer()], { type: file.type }), store);
  // Asks the browser not to clear this site's storage when the phone runs short of space.
  void navigator.storage?.persist();
  return { name, bytes: file.size };
}

export async function keptFileUri(name: string): Promise<string | undefined> {
  const blob = await get<Blob>(name, store);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name);
}

export async function keptFileForm(name: string): Promise<FormData | undefined> {
  const blob = await get<Blob>(name, store);
  return blob && uploadForm(name, blob);
}

export async function dropFile(name: string): Promise<void> {
  await del(name, store);
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}
