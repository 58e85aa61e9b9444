import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { shownStatus, StatusStrip } from '../status';

interface CleaningStripProps {
  cleaning: CleaningSummary;
  reader: 'organiser' | 'cleaner';
}

/** The status, worded as what the reader is waiting for or is asked to do. */
export function CleaningStrip({ cleaning, reader }: CleaningStripProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { status, answerBy, incomplete, property } = cleaning;

  if (status === 'accepted' && new Date(cleaning.scheduledStart) < now && reader === 'organiser') {
    return <StatusStrip status="pending" label={t('cleanings.strip.noCheckIn')} />;
  }

  function label(): string | undefined {
    if (incomplete) return t('cleanings.strip.incomplete');
    if (status === 'proposed' && reader === 'cleaner') return t('cleanings.strip.proposalSent');
    if (!answerBy) return undefined;
    return new Date(answerBy) > now
      ? t(`cleanings.strip.${reader}.due`, { when: format.relativeDayTime(answerBy, now, property.timeZone) })
      : t(`cleanings.strip.${reader}.overdue`);
  }

  return <StatusStrip status={shownStatus(cleaning)} label={label()} />;
}
