import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Concern, ConcernKind } from '@/contract/schedules/attention';
import { DAY } from '@/contract/time';
import { dotted, nameOf } from '@/locales/common-words';
import type { Formatter } from '@/locales/format';
import { supplyName } from '@/locales/supply-words';
import { useFormat } from '@/utils/use-format';

import type { IconName } from '../icon';
import { ListRow } from '../list-row';
import type { Tone } from '../theme';

export const CONCERN_LOOKS: Record<ConcernKind, { icon: IconName; tone: Tone }> = {
  late: { icon: 'alarm-outline', tone: 'red' },
  unfinished: { icon: 'hourglass-outline', tone: 'red' },
  proposal: { icon: 'swap-horizontal', tone: 'violet' },
  unassigned: { icon: 'person-add-outline', tone: 'red' },
  unanswered: { icon: 'time-outline', tone: 'amber' },
  calendarError: { icon: 'cloud-offline-outline', tone: 'red' },
  calendarQuestion: { icon: 'help-circle-outline', tone: 'primary' },
  broken: { icon: 'construct-outline', tone: 'red' },
  low: { icon: 'basket-outline', tone: 'amber' },
  supply: { icon: 'cube-outline', tone: 'amber' },
};

/** The month is named only where it would not go without saying. */
function whenOf(format: Formatter, start: string, timeZone: string): string {
  const isNear = Math.abs(Date.parse(start) - Date.now()) < 14 * DAY;
  return (isNear ? format.shortDayTime : format.dayTime)(start, timeZone);
}

function titleOf(t: TFunction, format: Formatter, concern: Concern): string {
  if (concern.kind === 'supply') {
    const [name, count] = [supplyName(t, concern), concern.runsOutIn];
    if (count === null) return t('schedules.attention.one.supplyLow', { name });
    return count === 0
      ? t('schedules.attention.one.supplyOut', { name })
      : t('schedules.attention.one.supply', { name, count });
  }
  if ('note' in concern) return t(`schedules.attention.one.${concern.kind}`);
  if ('calendarName' in concern)
    return t(`schedules.attention.one.${concern.kind}`, { name: concern.calendarName });
  const cleaner = nameOf(t, { name: concern.cleanerName });
  return t(`schedules.attention.one.${concern.kind}`, {
    // A first name leaves room on the line for the proposed time.
    name: concern.kind === 'proposal' ? cleaner.split(' ')[0] : cleaner,
    when: whenOf(format, concern.proposedStart ?? concern.start, concern.timeZone),
  });
}

const NOTE_SHOWN = 60;

function placeOf(format: Formatter, concern: Concern): string {
  const parts = [concern.propertyName];
  if ('start' in concern) parts.push(whenOf(format, concern.start, concern.timeZone));
  if ('note' in concern && concern.note) {
    const letters = [...concern.note.replace(/\s+/g, ' ')];
    parts.push(letters.slice(0, NOTE_SHOWN).join('') + (letters.length > NOTE_SHOWN ? '…' : ''));
  }
  return dotted(...parts);
}

/** One thing that needs the organiser, a tap from its fix. With a `count`, it stands for all of its kind. */
export function ConcernRow({ concern, count = 1 }: { concern: Concern; count?: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, propertyId } = concern;

  if (count > 1) {
    return (
      <ListRow
        {...CONCERN_LOOKS[kind]}
        title={t(`schedules.attention.several.${kind}`, { total: format.number(count) })}
        subtitle={t('schedules.attention.first', { what: placeOf(format, concern) })}
        onPress={() => navigation.navigate('Attention', { kind })}
      />
    );
  }

  const openFix = (): void => {
    if ('start' in concern) navigation.navigate('Cleaning', { cleaningId: concern.id });
    else if ('cleaningId' in concern) navigation.navigate('Cleaning', { cleaningId: concern.cleaningId });
    else
      navigation.navigate('Property', {
        propertyId,
        screen: kind === 'supply' ? 'PropertySupplies' : 'PropertyCalendars',
      });
  };
  return (
    <ListRow
      {...CONCERN_LOOKS[kind]}
      title={titleOf(t, format, concern)}
      subtitle={placeOf(format, concern)}
      onPress={openFix}
    />
  );
}
