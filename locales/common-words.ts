// Words that every area puts together, on screens and in reports alike.
import type { TFunction } from 'i18next';

/** Facts side by side, leaving out those that do not apply. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** A deleted account leaves no name. */
export function nameOf(t: TFunction, person: { name: string | null } | null): string {
  return person?.name ?? t('common.formerMember');
}

export function addressLine({ street, town }: { street?: string; town?: string }): string {
  return [street, town].filter(Boolean).join(', ');
}
