import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { issueSentence } from '@/utils/issue-sentence';
import { useFormat } from '@/utils/use-format';

/** A form checked by one of the contract's shapes, with its errors as sentences in the reader's language. */
export function useZodForm<Values extends FieldValues, Output>(
  shape: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  const format = useFormat();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, _, options) => {
      const result = shape.safeParse(values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        // Not under `root`, which react-hook-form clears before it decides whether to submit.
        errors[issue.path.join('.') || 'form'] ??= {
          type: issue.code,
          message: issueSentence(t, format, issue),
        };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
