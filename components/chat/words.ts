import type { TFunction } from 'i18next';

import type { Thread } from '@/contract/chat/shapes';

/** What tells a thread from others with the same person. */
export function subjectOf(t: TFunction, { request, managerName }: Thread): string | undefined {
  if (request) return t('chat.request', { place: request.place });
  return managerName ? t('chat.with', { name: managerName }) : undefined;
}
