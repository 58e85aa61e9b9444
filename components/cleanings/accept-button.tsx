import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { type OnAnswer, useAnswer } from './use-answer';

interface AcceptButtonProps {
  job: CleaningSummary;
  onAnswer: OnAnswer;
  compact?: boolean;
}

export function AcceptButton({ job, onAnswer, compact }: AcceptButtonProps): ReactElement {
  const { t } = useTranslation();
  const answer = useAnswer(onAnswer);
  return (
    <Button
      compact={compact}
      icon="checkmark"
      label={t('cleanings.offer.accept')}
      loading={answer.isPending}
      onPress={() => answer.mutate({ answer: 'accept', version: job.version })}
    />
  );
}
