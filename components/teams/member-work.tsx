import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetail } from '@/contract/teams/member-detail';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { StatusPill } from '../status';
import { Text } from '../text';

const JOBS_AT_FIRST = 4;

export function ComingJobs({ member: { comingJobs, comingCount } }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const shown = all ? comingJobs : comingJobs.slice(0, JOBS_AT_FIRST);

  return (
    <Section
      title={t('teams.member.coming')}
      action={comingCount > 0 && <Text tone="muted">{format.number(comingCount)}</Text>}
    >
      <Stack gap="none">
        {shown.length === 0 && <Text tone="muted">{t('teams.member.nothingComing')}</Text>}
        {shown.map(({ id, propertyName, scheduledStart, timeZone, status }) => (
          <ListRow
            key={id}
            title={propertyName}
            subtitle={dotted(
              format.capitalise(format.relativeDayTime(scheduledStart, now, timeZone)),
              format.foreignZone(timeZone, scheduledStart),
            )}
            trailing={<StatusPill status={status} />}
            chevron={false}
            onPress={() => navigation.navigate('Cleaning', { cleaningId: id })}
          />
        ))}
        {shown.length < comingJobs.length && (
          <Button variant="link" label={t('common.showMore')} onPress={() => setAll(true)} />
        )}
        {all && comingCount > shown.length && (
          <Text variant="caption" tone="muted">
            {t('teams.member.restOnSchedule')}
          </Text>
        )}
      </Stack>
    </Section>
  );
}

export function WorkByMonth({ member: { months } }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('teams.member.months')}>
      <Stack gap="none">
        {months.length === 0 && <Text tone="muted">{t('teams.member.nothingDone')}</Text>}
        {months.map(({ month, cleanings, minutes }) => (
          <ListRow
            key={month}
            title={format.capitalise(format.monthYear(month))}
            subtitle={t('schedules.cleanings', { count: cleanings })}
            trailing={<Text variant="strong">{format.duration(minutes)}</Text>}
          />
        ))}
      </Stack>
    </Section>
  );
}
