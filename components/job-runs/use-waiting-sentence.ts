import { useTranslation } from 'react-i18next';

import { type Entry, isAction, isUpload, isWaiting, isWork } from '@/store/job-queue/entries';
import { useEntries } from '@/store/job-queue/hooks';
import { useFormat } from '@/utils/use-format';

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
