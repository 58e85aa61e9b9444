import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { errorSentence } from '@/api/errors';
import type { Answer } from '@/contract/cleanings/shapes';

import { toast } from '../toast';

/** Sends an answer, with a session or through the link in a message. */
export type OnAnswer = (answer: Answer) => Promise<unknown>;

/** Confirms an answer in a toast. A sheet passes `onSent`, and shows a failure itself. */
export function useAnswer(
  onAnswer: OnAnswer,
  onSent?: () => void,
): UseMutationResult<unknown, Error, Answer> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (answer: Answer) => onAnswer(answer),
    onSuccess(_, { answer }) {
      onSent?.();
      toast(t(`cleanings.answered.${answer}`));
    },
    onError(error) {
      if (!onSent) toast(errorSentence(t, error), { error: true });
    },
  });
}
