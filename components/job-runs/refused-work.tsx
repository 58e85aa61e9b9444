import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAction, isUpload, type QueuedUpload } from '@/store/job-queue/entries';
import { useEntries } from '@/store/job-queue/hooks';

import { Card } from '../card';
import { Fact } from '../fact';
import { Stack } from '../layout';
import { Text } from '../text';
import { UnsentRow } from './evidence-row';
import { RefusedEntry } from './refused-entry';

interface RefusedWorkProps {
  cleaningId: string;
  /** Whether the screen already shows this upload in its own place. */
  isShown?: (upload: QueuedUpload) => boolean;
}

/** What the server would not take of a job. Nothing shows while all is well. */
export function RefusedWork({ cleaningId, isShown }: RefusedWorkProps): ReactElement | null {
  const { t } = useTranslation();
  const refused = useEntries((entries) =>
    entries.filter(
      (entry) => entry.cleaningId === cleaningId && entry.refusal && !(isUpload(entry) && isShown?.(entry)),
    ),
  );
  if (refused.length === 0) return null;

  return (
    <Card>
      <Fact icon="alert-circle" tone="red" label={t('jobRuns.refused.count', { count: refused.length })} />
      {refused.map((entry) =>
        isAction(entry) ? (
          <Stack key={entry.id} gap="none">
            <Text variant="strong">{t(`jobRuns.actions.${entry.work.type}`)}</Text>
            <RefusedEntry entry={entry} />
          </Stack>
        ) : (
          <UnsentRow key={entry.id} upload={entry} />
        ),
      )}
    </Card>
  );
}
