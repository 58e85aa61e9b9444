import type { RefusalBody } from '@/contract/shapes';
import { type RefusalCode, refusalSentence } from '@/locales/refusals';
import { translatorFor } from '@/locales/translator';

/** A "no" that the caller can act on. The app shows its sentence in the reader's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
    readonly values: RefusalBody['values'] = {},
  ) {
    super(code);
  }

  toBody(): RefusalBody {
    const { code, values } = this;
    return { code, values, message: refusalSentence(translatorFor('en'), { code, values, message: code }) };
  }
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new Refusal(404, 'server.notFound');
  return row;
}
