import { File as NodeFile } from 'node:buffer';

/** The part of expo-file-system that the app uses, over files in memory. */
export const files = new Map<string, string>();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export class Directory {
  create() {}
}

export class File {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  get extension() {
    return this.uri.slice(this.uri.lastIndexOf('.'));
  }

  async move(target: File) {
    files.set(target.uri, files.get(this.uri) ?? '');
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    files.delete(this.uri);
  }
}

/** As React Native's networking does, reads each part of an upload from its `uri`. */
class PhoneFormData extends Map<string, NodeFile> {
  override get [Symbol.toStringTag]() {
    return 'FormData';
  }

  append(field: string, { uri, name, type }: Record<'uri' | 'name' | 'type', string>) {
    this.set(field, new NodeFile([files.get(uri) ?? ''], name, { type }));
  }
}
Object.assign(globalThis, { FormData: PhoneFormData });
