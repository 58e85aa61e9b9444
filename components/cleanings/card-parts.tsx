import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { endOf } from '@/contract/cleanings/timing';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Fact } from '../fact';
import { Icon } from '../icon';
import { Row } from '../layout';
import { useRecurrenceText } from '../series/use-recurrence-text';
import { shownStatus, StatusPill } from '../status';
import { Text } from '../text';
import { ZoneNote } from './zone-note';

interface CardHeadProps {
  cleaning: CleaningSummary;
  showDay?: boolean;
}

/** When, how it stands and where: the top of every cleaning's card. */
export function CardHead({ cleaning, showDay }: CardHeadProps): ReactElement {
  const format = useFormat();
  const { property, scheduledStart, proposedStart } = cleaning;
  const cancelled = cleaning.status === 'cancelled';
  const day =
    showDay && format.capitalise(`${format.weekday(cleaning.day)} ${format.dayMonth(cleaning.day)}`);
  return (
    <>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="strong" tone="secondary" struck={cancelled}>
          {dotted(day, format.timeRange(scheduledStart, endOf(cleaning), property.timeZone))}
        </Text>
        <StatusPill status={shownStatus(cleaning)} />
      </Row>
      <Text variant="cardTitle" tone={cancelled ? 'muted' : 'text'} numberOfLines={2}>
        {property.name}
      </Text>
      {proposedStart && (
        <Fact
          icon="swap-horizontal"
          tone="violet"
          label={format.capitalise(format.dayTime(proposedStart, property.timeZone))}
        />
      )}
      <ZoneNote cleaning={cleaning} />
    </>
  );
}

interface CardFlagsProps {
  cleaning: CleaningSummary;
  showGuests?: boolean;
}

export function CardFlags({ cleaning, showGuests }: CardFlagsProps): ReactElement {
  const { t } = useTranslation();
  const recurrenceText = useRecurrenceText();
  const { guests, guestsEstimated, recurrence } = cleaning;
  return (
    <Row wrap>
      {cleaning.sameDay && cleaning.status !== 'cancelled' && (
        <Fact icon="flash" tone="amber" label={t('cleanings.sameDay')} />
      )}
      {recurrence && <Fact icon="repeat" label={recurrenceText.short(recurrence)} />}
      {showGuests && guests > 0 && (
        <Fact
          icon="people-outline"
          iconLabel={t('cleanings.guests')}
          label={`${guestsEstimated ? '≤ ' : ''}${guests}`}
        />
      )}
      {cleaning.pet && <Icon name="paw-outline" size={15} tone="secondary" label={t('cleanings.pet')} />}
      {cleaning.baby && <Icon name="happy-outline" size={15} tone="secondary" label={t('cleanings.baby')} />}
    </Row>
  );
}
