import type { TFunction } from 'i18next';

import type { RefusalBody } from '@/contract/shapes';

import type { Translations } from './options';

type WithoutPlural<Key> = Key extends `${infer Base}_${string}` ? Base : Key;

/** `area.name` for each sentence under an area's `refusals`. */
export type RefusalCode = {
  [Area in keyof Translations]: Translations[Area] extends { refusals: infer Sentences }
    ? `${Area}.${WithoutPlural<keyof Sentences & string>}`
    : never;
}[keyof Translations];

/** The sentence for a refusal. `message` serves when the server is newer than the app and its code is unknown. */
export function refusalSentence(t: TFunction, { code, values, message }: RefusalBody): string {
  const count = typeof values.count === 'number' ? values.count : undefined;
  return t(code.replace('.', '.refusals.'), { defaultValue: message, replace: values, count });
}

/** A shape in the contract names its own sentence by giving a refusal code as its message. */
export function isRefusalCode(message: string | undefined): message is RefusalCode {
  return /^\w+\.\w+$/.test(message ?? '');
}
