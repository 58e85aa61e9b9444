import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { Card } from '../card';
import { Fact } from '../fact';
import { Row } from '../layout';
import { CardFlags, CardHead } from './card-parts';
import { dotted } from './words';

interface JobCardProps {
  job: CleaningSummary;
  onPress?: () => void;
  showDay?: boolean;
  /** It overlaps another of the cleaner's jobs. */
  clash?: boolean;
  footer?: ReactNode;
}

export function JobCard({ job, showDay, clash, ...card }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card {...card}>
      <CardHead cleaning={job} showDay={showDay} />
      <Row justify="space-between" wrap>
        {job.ownClient ? (
          <Fact icon="person-outline" label={t('cleanings.ownClient')} />
        ) : (
          <Fact icon="business-outline" label={dotted(job.organisation.name, job.property.town)} />
        )}
        <CardFlags cleaning={job} />
      </Row>
      {clash && <Fact icon="warning-outline" tone="red" label={t('cleanings.overlaps')} />}
    </Card>
  );
}
