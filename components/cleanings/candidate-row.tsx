import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Candidate } from '@/contract/cleanings/shapes';
import { endOf } from '@/contract/cleanings/timing';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { CheckRow } from '../check-row';
import { Pill } from '../pill';

const TIMES_SHOWN = 2;

interface CandidateRowProps {
  candidate: Candidate;
  timeZone: string | undefined;
  chosen: boolean;
  onChoose: () => void;
}

const TONES = { off: 'red', busy: 'amber', declined: 'neutral', free: 'green' } as const;

function availabilityOf({ daysOff, busy, declined }: Candidate): keyof typeof TONES {
  if (daysOff.length > 0) return 'off';
  if (busy.length > 0) return 'busy';
  return declined ? 'declined' : 'free';
}

export function CandidateRow({ candidate, timeZone, chosen, onChoose }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, place, status, busy, daysOff } = candidate;
  const availability = availabilityOf(candidate);
  const takenUp = [
    ...daysOff.map((day) => format.shortDay(day)),
    ...new Set(busy.map((slot) => format.timeRange(slot.scheduledStart, endOf(slot), timeZone))),
  ];
  return (
    <CheckRow
      kind="radio"
      label={candidate.isReader ? t('teams.you', { name }) : name}
      hint={dotted(
        place && t(`cleanings.assign.${place}`),
        status === 'invited' && t('cleanings.notJoined'),
        ...takenUp.slice(0, TIMES_SHOWN),
        takenUp.length > TIMES_SHOWN && '…',
      )}
      leading={<Avatar name={name} size={36} />}
      trailing={<Pill tone={TONES[availability]} label={t(`cleanings.assign.${availability}`)} />}
      checked={chosen}
      onChange={onChoose}
    />
  );
}
