import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { type OnAnswer, useAnswer } from './use-answer';

const ROOM_FOR_ICON = 360;

interface AcceptButtonProps {
  job: CleaningSummary;
  onAnswer: OnAnswer;
  compact?: boolean;
}

export function AcceptButton({ job, onAnswer, compact }: AcceptButtonProps): ReactElement {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < ROOM_FOR_ICON;
  const answer = useAnswer(onAnswer);
  return (
    <Button
      compact={compact}
      icon={compact && narrow ? undefined : 'checkmark'}
      label={t('cleanings.offer.accept')}
      loading={answer.isPending}
      onPress={() => answer.mutate({ answer: 'accept', version: job.version })}
    />
  );
}
