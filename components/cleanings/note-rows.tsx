import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobOffer } from '@/contract/cleanings/shapes';

import { InfoRow } from '../info-row';

/** What the organisers have written for the cleaner, about this job and about the place. */
export function NoteRows({ note, cleanerNotes }: Pick<JobOffer, 'note' | 'cleanerNotes'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {note ? <InfoRow icon="chatbox-outline" caption={t('cleanings.offer.note')} value={note} /> : null}
      {cleanerNotes ? (
        <InfoRow
          icon="information-circle-outline"
          caption={t('cleanings.offer.placeNotes')}
          value={cleanerNotes}
        />
      ) : null}
    </>
  );
}
