import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelCleaning } from '@/api/cleanings';
import { useEndSeries } from '@/api/series';
import { allows } from '@/contract/cleanings/commands';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { useFormat } from '@/utils/use-format';

import { confirm } from '../confirm';
import { InfoRow } from '../info-row';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { useRecurrenceText } from './use-recurrence-text';

/** The series that a cleaning is a date of, and what its organiser can do from this date on. */
export function SeriesSection({ cleaning }: { cleaning: CleaningSummary }): ReactElement | null {
  const { t } = useTranslation();
  const text = useRecurrenceText();
  if (!cleaning.recurrence) return null;
  return (
    <Section>
      <InfoRow icon="repeat" caption={t('series.title')} value={text.full(cleaning.recurrence)} />
      {allows(cleaning, 'cancel') && <SeriesActions cleaning={cleaning} />}
    </Section>
  );
}

function SeriesActions({ cleaning }: { cleaning: CleaningSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancel = useCancelCleaning();
  const end = useEndSeries();
  const day = useFormat().longDay(cleaning.day);
  const params = { cleaningId: cleaning.id };
  const disabled = cancel.isPending || end.isPending;

  const confirmed = (action: 'skip' | 'end'): Promise<boolean> =>
    confirm({
      title: t(`series.${action}.title`, { day }),
      message: t(`series.${action}.message`, { day }),
      confirmLabel: t(action === 'skip' ? 'series.skip.action' : 'series.end.confirm'),
      cancelLabel: t('series.keep'),
      danger: true,
    });
  return (
    <Stack gap="none">
      <ListRow
        icon="create-outline"
        title={t('series.edit.action')}
        onPress={() => navigation.navigate('EditSeries', params)}
      />
      <ListRow
        icon="play-skip-forward-outline"
        title={t('series.skip.action')}
        chevron={false}
        disabled={disabled}
        onPress={async () => (await confirmed('skip')) && cancel.mutate({ params })}
      />
      <ListRow
        danger
        icon="close-circle-outline"
        title={t('series.end.action')}
        chevron={false}
        disabled={disabled}
        onPress={async () => (await confirmed('end')) && end.mutate({ params })}
      />
    </Stack>
  );
}
