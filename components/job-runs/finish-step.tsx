import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { restockCounters } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';

import { Button } from '../button';
import { Card } from '../card';
import { Row } from '../layout';
import { Text } from '../text';
import { RestockLines } from './restock-lines';
import { ScorePicker } from './score-picker';

/** The last look at what the report will say. */
export function FinishStep({ job, onRestock }: { job: Job; onRestock: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ScorePicker job={job} />
      </Card>
      {job.supplies.length > 0 && (
        <Card>
          <Row>
            <Text variant="heading" grow>
              {t('jobRuns.restock.title')}
            </Text>
            <Button variant="link" label={t('common.edit')} onPress={onRestock} />
          </Row>
          <RestockLines restocks={restockCounters(job)} />
          {job.restocks.length === 0 && (
            <Text variant="caption" tone="muted">
              {t('jobRuns.restock.suggested')}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
