import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncOrganisation } from '@/api/calendars';
import { useSetUp } from '@/api/schedules';
import { IconButton } from '@/components/icon-button';
import { InboxButton } from '@/components/notices/inbox-button';
import { QueryState } from '@/components/query-state';
import { AttentionBanner } from '@/components/schedules/attention-banner';
import { CleaningList } from '@/components/schedules/cleaning-list';
import { EmptySchedule } from '@/components/schedules/empty-schedule';
import { FilterBar } from '@/components/schedules/filter-bar';
import { SelectionBar } from '@/components/schedules/selection-bar';
import { SetUpCard } from '@/components/schedules/set-up-card';
import { stepsLeft } from '@/components/schedules/set-up-steps';
import { type Period, usePeriod } from '@/components/schedules/use-period';
import { useScheduleView } from '@/components/schedules/use-schedule-view';
import { useSelection } from '@/components/schedules/use-selection';
import { WeekPicker } from '@/components/schedules/week-picker';
import { TabScreen } from '@/components/screen';
import { InvitationCards } from '@/components/teams/invitation-cards';
import { OrganisationSwitcher } from '@/components/teams/organisation-switcher';
import type { DayCounts, ScheduleFilters } from '@/contract/schedules/shapes';
import type { Organisation } from '@/contract/teams/shapes';
import { dotted } from '@/locales/common-words';
import { useOrganisation } from '@/store/organisation';
import { useFormat } from '@/utils/use-format';

/** A host with fewer properties sees all at a glance, and is spared search and filters. */
const COMPANY_PROPERTIES = 3;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation, query } = useOrganisation();
  if (organisation) return <Schedule key={organisation.id} organisation={organisation} />;
  return (
    <TabScreen title={t('shell.tabs.schedule')}>
      <QueryState query={query}>{() => null}</QueryState>
    </TabScreen>
  );
}

function useSubtitle({ day, today, week }: Period, counts: DayCounts | undefined): string {
  const { t } = useTranslation();
  const format = useFormat();
  const month = format.capitalise(
    day.slice(0, 4) === today.slice(0, 4) ? format.month(day) : format.monthYear(day),
  );
  if (!counts?.days.length) return month;
  const count = counts.days.reduce((total, counted) => total + counted.count, 0);
  const isThisWeek = week.from <= today && today <= week.to;
  return dotted(month, t(isThisWeek ? 'schedules.thisWeek' : 'schedules.cleanings', { count }));
}

function Schedule({ organisation }: { organisation: Organisation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId, role, membershipId, propertyCount } = organisation;
  const params = { organisationId };
  const period = usePeriod();
  const selection = useSelection();
  const [filters, setFilters] = useState<ScheduleFilters>();
  const { counts, isFiltered, ...listing } = useScheduleView(organisationId, period, filters ?? {});
  const subtitle = useSubtitle(period, counts);
  const sync = useSyncOrganisation();
  const setUp = useSetUp({ params }, { enabled: role === 'owner' }).data;
  const settingUp = !isFiltered && setUp && stepsLeft(setUp).length > 0;

  const actions = (
    <>
      {(propertyCount >= COMPANY_PROPERTIES || filters) && (
        <IconButton
          icon={filters ? 'close' : 'search-outline'}
          variant="filled"
          label={t(filters ? 'schedules.filters.close' : 'schedules.filters.open')}
          onPress={() => setFilters(filters ? undefined : {})}
        />
      )}
      <InboxButton />
      {propertyCount > 0 && (
        <IconButton
          icon="add"
          variant="primary"
          label={t('shell.titles.newCleaning')}
          onPress={() => navigation.navigate('NewCleaning', { day: period.day })}
        />
      )}
    </>
  );
  const aboveCleanings = (
    <>
      <OrganisationSwitcher />
      <InvitationCards />
      {filters && (
        <FilterBar
          organisationId={organisationId}
          filters={filters}
          onChange={setFilters}
          onSelect={() => selection.add([])}
        />
      )}
      {settingUp && <SetUpCard setUp={setUp} organisationId={organisationId} membershipId={membershipId} />}
      {!isFiltered && <AttentionBanner organisationId={organisationId} />}
    </>
  );
  return (
    <TabScreen
      title={t('shell.tabs.schedule')}
      subtitle={subtitle}
      actions={actions}
      header={propertyCount > 0 && <WeekPicker period={period} counts={counts} />}
      footer={selection.chosen && <SelectionBar selection={selection} listing={listing} />}
      layout="fill"
    >
      <CleaningList
        key={[period.span, period.day, !filters].join()}
        listing={listing}
        selection={selection}
        byDay={period.span === 'week'}
        header={aboveCleanings}
        empty={
          setUp?.hasCleanings !== false && (
            <EmptySchedule
              period={period}
              counts={counts}
              onClearFilters={isFiltered ? () => setFilters({}) : undefined}
            />
          )
        }
        onRefresh={() => sync.mutateAsync({ params })}
      />
    </TabScreen>
  );
}
