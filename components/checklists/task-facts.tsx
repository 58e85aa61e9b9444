import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Frequency } from '@/contract/checklists/shapes';

import { Fact } from '../fact';
import type { IconName } from '../icon';
import { Row } from '../layout';

const ICONS: Record<Frequency, IconName> = {
  every: 'sparkles-outline',
  weekly: 'repeat',
  monthly: 'repeat',
  pet: 'paw-outline',
  baby: 'happy-outline',
};

interface TaskFactsProps {
  frequency?: Frequency;
  photoRequired?: boolean;
}

export function TaskFacts({ frequency, photoRequired }: TaskFactsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!frequency && !photoRequired) return null;
  return (
    <Row wrap>
      {frequency && (
        <Fact icon={ICONS[frequency]} label={t(`checklists.frequency.${frequency}`)} tone="muted" />
      )}
      {photoRequired && <Fact icon="camera-outline" label={t('checklists.task.photoRequired')} tone="link" />}
    </Row>
  );
}
