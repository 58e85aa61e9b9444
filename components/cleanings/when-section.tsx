import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Section } from '../section';
import { Text } from '../text';
import { WindowBar } from './window-bar';
import { ZoneNote } from './zone-note';

interface WhenSectionProps {
  cleaning: CleaningSummary;
  subtitle: string;
  /** Notes on the time. */
  children?: ReactNode;
}

/** The head of a cleaning, for its organiser and its cleaner alike. */
export function WhenSection({ cleaning, subtitle, children }: WhenSectionProps): ReactElement {
  return (
    <Section>
      <Stack gap="none">
        <Text variant="title">{cleaning.property.name}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs">
        <When cleaning={cleaning} />
        <ZoneNote cleaning={cleaning} />
      </Stack>
      {cleaning.status !== 'cancelled' && <WindowBar cleaning={cleaning} />}
      {children}
    </Section>
  );
}

function When({ cleaning }: { cleaning: CleaningSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { scheduledStart, proposedStart, movedFrom } = cleaning;
  const { timeZone } = cleaning.property;
  const before = proposedStart ? scheduledStart : movedFrom;
  if (!before) {
    return (
      <Text variant="lead" weight="semibold" struck={cleaning.status === 'cancelled'}>
        {dotted(
          format.capitalise(format.longDayTime(scheduledStart, timeZone)),
          t('cleanings.about', { duration: format.duration(cleaning.durationMin) }).replaceAll(' ', '\u00A0'),
        )}
      </Text>
    );
  }
  return (
    <Row gap="xs" wrap>
      <Text variant="lead" tone="muted" struck>
        {format.capitalise(format.shortDayTime(before, timeZone))}
      </Text>
      <Icon name="arrow-forward" size={16} label={t('cleanings.becomes')} />
      <Text variant="lead" weight="semibold">
        {format.capitalise(format.dayTime(proposedStart ?? scheduledStart, timeZone))}
      </Text>
    </Row>
  );
}
