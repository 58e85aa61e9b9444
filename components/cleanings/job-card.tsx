import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { dotted } from '@/locales/common-words';

import { Card } from '../card';
import { Fact } from '../fact';
import { Row } from '../layout';
import { useRecurrenceText } from '../series/use-recurrence-text';
import { CardFlags, CardHead } from './card-parts';

interface JobCardProps {
  job: CleaningSummary;
  onPress?: () => void;
  showDay?: boolean;
  /** It overlaps another of the cleaner's jobs. */
  clash?: boolean;
  /** "12 km from home". */
  fromHome?: string;
  footer?: ReactNode;
}

export function JobCard({ job, showDay, clash, fromHome, ...card }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const recurrenceText = useRecurrenceText();
  // Accepting a series agrees to all of its days, so its offer spells them out.
  const onOffer = job.status === 'pending' && job.seriesOffer ? job.recurrence : null;
  return (
    <Card {...card}>
      <CardHead cleaning={job} showDay={showDay} />
      <Row justify="space-between" wrap>
        {job.ownClient ? (
          <Fact icon="person-outline" label={t('cleanings.ownClient')} />
        ) : (
          <Fact
            icon="business-outline"
            label={dotted(job.organisation.name, !fromHome && job.property.town)}
          />
        )}
        <CardFlags cleaning={onOffer ? { ...job, recurrence: null } : job} />
      </Row>
      {fromHome && <Fact icon="location-outline" label={dotted(job.property.town, fromHome)} />}
      {onOffer && <Fact icon="repeat" label={recurrenceText.full(onOffer)} />}
      {clash && <Fact icon="warning-outline" tone="red" label={t('cleanings.overlaps')} />}
    </Card>
  );
}
