import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { Formatter } from '@/locales/format';
import { isRefusalCode, refusalSentence } from '@/locales/refusals';

import { readNumber } from './read-number';

/** What to tell the user about a value that its shape refused. The issue must carry its input. */
export function issueSentence(t: TFunction, format: Formatter, issue: z.core.$ZodIssue): string {
  const { input, message } = issue;
  if (isRefusalCode(message)) {
    const values = issue.code === 'custom' ? issue.params : undefined;
    return refusalSentence(t, { code: message, values: values ?? {}, message: t('common.form.invalid') });
  }
  if (input === undefined || input === null || input === '') return t('common.form.required');

  switch (issue.code) {
    case 'too_small':
      return t(`common.form.tooSmall.${issue.inclusive === false ? 'above' : kindOf(input)}`, {
        limit: format.number(Number(issue.minimum)),
      });
    case 'too_big':
      return t(`common.form.tooBig.${kindOf(input)}`, { limit: format.number(Number(issue.maximum)) });
    case 'invalid_type':
      if (issue.expected === 'int') return t('common.form.wholeNumber');
      if (issue.expected !== 'number') return t('common.form.invalid');
      return t(
        readNumber(String(input)) === 'ambiguous' ? 'common.form.ambiguousNumber' : 'common.form.number',
      );
    default:
      return t('common.form.invalid');
  }
}

function kindOf(input: unknown): 'text' | 'number' | 'list' {
  if (Array.isArray(input)) return 'list';
  return typeof input === 'string' ? 'text' : 'number';
}
