import type { TFunction } from 'i18next';

import type { RefusalBody } from '@/contract/shapes';
import { type RefusalCode, refusalSentence } from '@/locales/refusals';

/** The status of a call that got no answer from the backend. */
export const UNREACHABLE = 0;

/** A call that failed. `refusal` is the backend's reason, where it gave one. */
export class ApiError extends Error {
  readonly status: number;
  readonly refusal: RefusalBody | undefined;

  constructor(status: number, refusal?: RefusalBody) {
    super(refusal?.code ?? `The call failed with status ${status}`);
    this.status = status;
    this.refusal = refusal;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function isUnreachable(error: unknown): boolean {
  return hasStatus(error, UNREACHABLE);
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof ApiError && error.refusal?.code === code;
}

/** What to tell the user about any error, in their language. */
export function errorSentence(t: TFunction, error: unknown): string {
  if (error instanceof ApiError && error.refusal) return refusalSentence(t, error.refusal);
  return isUnreachable(error) ? t('shell.errors.unreachable') : t('server.refusals.failed');
}
