/** Many texts in two flat arrays, at a fraction of the memory that as many strings would take. */
export interface PackedTexts {
  bytes: Buffer;
  ends: Uint32Array;
}

export function packTexts(texts: string[]): PackedTexts {
  let end = 0;
  return {
    bytes: Buffer.from(texts.join('')),
    ends: Uint32Array.from(texts, (text) => (end += Buffer.byteLength(text))),
  };
}

export function textAt({ bytes, ends }: PackedTexts, at: number): string {
  return bytes.toString('utf8', ends[at - 1] ?? 0, ends[at]);
}
