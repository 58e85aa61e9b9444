import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisations } from '@/api/teams';
import { Chip, ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { InboxButton } from '@/components/notices/inbox-button';
import { MyHours } from '@/components/schedules/my-hours';
import { MyJobs } from '@/components/schedules/my-jobs';
import { NoJobs } from '@/components/schedules/no-jobs';
import { TabScreen } from '@/components/screen';
import { SegmentedSwitch } from '@/components/segmented-switch';

import type { TabProps } from '../navigation/routes';

const VIEWS = ['coming', 'past', 'hours'] as const;

export function MyScheduleScreen({ navigation }: TabProps<'MySchedule'>): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('coming');
  const hasOwnClients = useOrganisations().data?.organisations.some(
    ({ own, propertyCount }) => own && propertyCount > 0,
  );

  const shortcuts = (
    <ChipRow>
      <Chip
        icon="sunny-outline"
        label={t('schedules.daysOff.title')}
        onPress={() => navigation.navigate('DaysOff')}
      />
      {hasOwnClients ? (
        <Chip
          icon="people-outline"
          label={t('properties.clients.title')}
          onPress={() => navigation.navigate('Clients')}
        />
      ) : (
        <Chip
          icon="add"
          label={t('schedules.mine.addClient')}
          onPress={() => navigation.navigate('AddProperty', { ownClient: true })}
        />
      )}
    </ChipRow>
  );
  const nothingDone = (
    <EmptyState
      picture="reports"
      title={t('schedules.mine.noPast')}
      message={t('schedules.mine.noPastHint')}
      action={{ label: t('schedules.mine.showComing'), onPress: () => setView('coming') }}
    />
  );
  const options = VIEWS.map((value) => ({ value, label: t(`schedules.views.${value}`) }));
  return (
    <TabScreen
      title={t('shell.tabs.schedule')}
      subtitle={t('schedules.mine.subtitle')}
      actions={<InboxButton />}
      header={
        <SegmentedSwitch label={t('schedules.view')} options={options} value={view} onChange={setView} />
      }
      layout="fill"
    >
      {view === 'coming' && (
        <MyJobs when="coming" header={shortcuts} empty={<NoJobs title={t('schedules.mine.noComing')} />} />
      )}
      {view === 'past' && <MyJobs when="past" empty={nothingDone} />}
      {view === 'hours' && <MyHours empty={nothingDone} />}
    </TabScreen>
  );
}
