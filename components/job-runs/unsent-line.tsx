import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobsAhead } from '@/api/job-runs';
import { type Entry, isAction, isUpload, isWaiting, isWork } from '@/store/job-queue/entries';
import { useEntries } from '@/store/job-queue/hooks';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Callout } from '../callout';
import { Fact } from '../fact';
import { Row } from '../layout';

/** "Waiting to be sent: 4 updates and 2 photos", of one job or of all. Undefined when nothing is. */
export function useWaitingSentence(cleaningId?: string): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const belongs = (entry: Entry): boolean => entry.cleaningId === (cleaningId ?? entry.cleaningId);
  const waiting = useEntries((entries) => entries.filter(belongs).filter(isWaiting).filter(isWork));
  if (waiting.length === 0) return undefined;

  const parts = (['update', 'photo', 'video'] as const).flatMap((kind) => {
    const count = waiting.filter((entry) =>
      kind === 'update' ? isAction(entry) : isUpload(entry) && entry.kind === kind,
    ).length;
    return count > 0 ? t(`jobRuns.unsent.${kind}`, { count }) : [];
  });
  return t('jobRuns.unsent.waiting', { list: format.list(parts) });
}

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
