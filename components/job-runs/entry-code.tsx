import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { errorSentence, isUnreachable } from '@/api/errors';
import { givesEntryCode } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { viewEntryCode } from '@/store/entry-code-copies';
import { useNow } from '@/utils/use-now';

import { Fact } from '../fact';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';

/** Longer than this, it is a sentence about a key box and not a code to read off digit by digit. */
const SHORT_CODE = 12;

/** The entry code, on the job's day only. Each opening of the job reads it once, and so logs one view. */
export function EntryCode({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const given = givesEntryCode(job, now);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['entry code', job.id, job.day, job.entryCodeSetAt],
    queryFn: () => viewEntryCode(job.id),
    enabled: given,
    staleTime: Infinity,
    // Forgotten as the screen closes. It is not marked for use offline, so it never reaches the disk.
    gcTime: 0,
    retry: false,
  });

  if (!given || (data && data.expiresAt <= now.getTime())) {
    return <Fact icon="lock-closed-outline" label={t('jobRuns.code.onTheDay')} />;
  }
  if (!data) {
    const problem = error && (isUnreachable(error) ? t('jobRuns.code.needsSignal') : errorSentence(t, error));
    return (
      <Row justify="space-between" style={!problem && styles.waiting}>
        <Fact icon="key-outline" label={problem ?? t('jobRuns.code.logged')} />
        <IconButton icon="refresh" label={t('common.retry')} loading={isFetching} onPress={refetch} />
      </Row>
    );
  }
  const short = (data.code ?? '').length <= SHORT_CODE;
  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Fact icon="key-outline" label={t('jobRuns.code.logged')} />
      <Text variant={short ? 'cardTitle' : 'strong'} style={short && styles.digits}>
        {data.code}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, rowGap: 0 },
  // The button's target reaches into the card's padding, so the code's arrival moves nothing.
  waiting: { marginVertical: -10 },
  digits: { fontSize: 20, letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
