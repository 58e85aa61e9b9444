import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningParticulars } from '@/contract/cleanings/shapes';

import { InfoRow } from '../info-row';
import { partyOf } from './words';

/** Who is leaving and, where known, who comes next. */
export function GuestRows({ cleaning }: { cleaning: CleaningParticulars }): ReactElement {
  const { t } = useTranslation();
  const party = partyOf(t, cleaning);
  const caption = t(cleaning.origin === 'checkout' ? 'cleanings.leaving' : 'cleanings.guests');
  return (
    <>
      {party ? <InfoRow icon="people-outline" caption={caption} value={party} /> : null}
      {cleaning.nextGuests !== null && (
        <InfoRow
          icon="log-in-outline"
          caption={t('cleanings.arriving')}
          value={t('cleanings.guestCount', { count: cleaning.nextGuests })}
        />
      )}
    </>
  );
}
