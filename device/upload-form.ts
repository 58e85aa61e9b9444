/** The body of an upload. A browser sends a blob, and React Native reads the file at a `uri`. */
export function uploadForm(name: string, file: Blob | { uri: string }): FormData {
  const form = new FormData();
  if ('uri' in file) {
    // The browser's types, which this project uses, know only blobs.
    form.append('file', { uri: file.uri, name, type: 'application/octet-stream' } as unknown as Blob);
  } else {
    form.append('file', file, name);
  }
  return form;
}
