import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobsAhead } from '@/api/job-runs';
import { useEntries } from '@/store/job-queue/hooks';

import { Button } from '../button';
import { Callout } from '../callout';
import { Fact } from '../fact';
import { Row } from '../layout';
import { useWaitingSentence } from './use-waiting-sentence';

/** Under a list of jobs: what could not be sent or is waiting, or else that the jobs work without signal. */
export function UnsentLine(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaitingSentence();
  const saved = Boolean(useJobsAhead().data?.length);
  const refused = useEntries((entries) => entries.filter(({ refusal }) => refusal));

  if (refused[0]) {
    const { cleaningId } = refused[0];
    const open = (): void => navigation.navigate('JobRun', { cleaningId });
    return (
      <Callout
        role="alert"
        tone="red"
        icon="alert-circle"
        action={<Button variant="link" label={t('cleanings.openJob')} onPress={open} />}
      >
        {t('jobRuns.refused.count', { count: refused.length })}
      </Callout>
    );
  }
  if (waiting) {
    return (
      <Callout role="status" tone="amber" icon="cloud-upload-outline">
        {waiting}
      </Callout>
    );
  }
  return saved ? (
    <Row justify="center">
      <Fact icon="cloud-done-outline" tone="muted" label={t('jobRuns.unsent.savedForOffline')} />
    </Row>
  ) : null;
}
