import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedProperty } from '@/contract/properties/listed';
import { addressLine, dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Avatar } from '../avatar';
import { Card } from '../card';
import { Fact } from '../fact';
import { IconTile } from '../icon-tile';
import { Divider, Row, Stack } from '../layout';
import { shownStatus, StatusPill } from '../status';
import { Text } from '../text';
import { KIND_ICONS } from './kinds';

const CALENDAR_LOOKS = {
  none: { icon: 'calendar-clear-outline', tone: 'muted' },
  working: { icon: 'checkmark-circle-outline', tone: 'green' },
  failing: { icon: 'alert-circle', tone: 'red' },
} as const;

function NextCleaning({ nextCleaning, timeZone }: ListedProperty): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!nextCleaning)
    return (
      <Text variant="small" tone="muted">
        {t('properties.list.nothingPlanned')}
      </Text>
    );

  const { scheduledStart } = nextCleaning;
  const zone = format.foreignZone(timeZone, scheduledStart);
  return (
    <Row wrap justify="space-between">
      <Stack gap="none">
        <Text variant="caption" tone="muted">
          {t('properties.list.nextCleaning')}
        </Text>
        <Text variant="strong" tone="secondary">
          {format.capitalise(format.relativeDayTime(scheduledStart, now, timeZone))}
        </Text>
        {zone ? (
          <Text variant="caption" tone="muted">
            {zone}
          </Text>
        ) : null}
      </Stack>
      <StatusPill status={shownStatus(nextCleaning)} />
    </Row>
  );
}

function CleanerAndCalendars({
  nextCleaning,
  defaultCleaner,
  calendars,
  kind,
}: ListedProperty): ReactElement {
  const { t } = useTranslation();
  const name = (nextCleaning ? nextCleaning.cleaner : defaultCleaner)?.name;
  return (
    <Row wrap justify="space-between">
      <Row>
        <Avatar name={name} size={26} />
        <Text variant="small" tone={name ? 'secondary' : 'muted'}>
          {name ?? t('properties.list.noCleaner')}
        </Text>
      </Row>
      {(kind === 'rental' || calendars !== 'none') && (
        <Fact {...CALENDAR_LOOKS[calendars]} label={t(`properties.list.calendars.${calendars}`)} />
      )}
    </Row>
  );
}

interface PropertyCardProps {
  property: ListedProperty;
  archived: boolean;
}

export function PropertyCard({ property, archived }: PropertyCardProps): ReactElement {
  const navigation = useNavigation();
  const { id: propertyId, kind, name, clientName, street, town, calendars } = property;
  const screen = calendars === 'failing' ? 'PropertyCalendars' : 'PropertyChecklist';
  return (
    <Card onPress={() => navigation.navigate('Property', { propertyId, screen })}>
      <Row gap="md">
        <IconTile icon={KIND_ICONS[kind]} tone={archived ? 'neutral' : 'primary'} size={44} />
        <Stack gap="none" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {dotted(clientName, addressLine({ street, town }))}
          </Text>
        </Stack>
      </Row>
      {!archived && (
        <>
          <Divider />
          <NextCleaning {...property} />
          <CleanerAndCalendars {...property} />
        </>
      )}
    </Card>
  );
}
