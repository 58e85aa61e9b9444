import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobRecord } from '@/contract/job-runs/shapes';
import { useFormat } from '@/utils/use-format';

import { Fact } from '../fact';

const PLACE_WORDS = { on_site: 'onSite', off_site: 'offSite', no_location: 'noLocation' } as const;

interface CheckInFactProps {
  job: JobRecord;
  timeZone: string;
}

/** When the cleaner checked in and, once the server has measured it, where. */
export function CheckInFact({ job: { checkIn }, timeZone }: CheckInFactProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!checkIn) return null;
  const { at, place, distanceM } = checkIn;
  const values = { time: format.time(at, timeZone), distance: format.distance(distanceM ?? 0) };
  const wording = place === null || place === 'unconfirmed' ? 'plain' : PLACE_WORDS[place];
  return (
    <Fact
      icon="location-outline"
      tone={place === 'off_site' || place === 'no_location' ? 'amber' : 'secondary'}
      label={t(`jobRuns.checkIn.${wording}`, values)}
    />
  );
}
