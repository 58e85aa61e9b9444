const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands set apart by one mark, then perhaps decimals after a different one. */
const GROUPED = /^(-?[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * A number as people type it, in any of the app's languages: "1,5" and "1.5" are the same, and so are
 * "1.234,5" and "1,234.5". Only "1,234" and "1.234" could be either of two numbers, and are not guessed.
 */
export function readNumber(typed: string): number | 'ambiguous' | 'unreadable' {
  const text = typed.normalize('NFKC').trim().replace('−', '-');
  if (AMBIGUOUS.test(text)) return 'ambiguous';
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  const [, whole, , decimals = ''] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/[^\d-]/g, '')}.${decimals}`) : 'unreadable';
}
