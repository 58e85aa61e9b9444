import { fold } from '@/contract/fold';

/** Whether every word of a search is somewhere in the texts, whatever the case and the accents. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const searched = fold(texts.join(' '));
  return fold(search)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}
