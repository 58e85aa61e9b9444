import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/callout';
import { OfferCard } from '@/components/cleanings/offer-card';
import { UnsentLine } from '@/components/job-runs/unsent-line';
import { List } from '@/components/list';
import { InboxButton } from '@/components/notices/inbox-button';
import { QueryState } from '@/components/query-state';
import { MyJobCard } from '@/components/schedules/my-job-card';
import { NoJobs } from '@/components/schedules/no-jobs';
import { OffersHeading } from '@/components/schedules/offers-heading';
import { useDayPlan } from '@/components/schedules/use-day-plan';
import { TabScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { InvitationCards } from '@/components/teams/invitation-cards';
import type { DayPlan } from '@/contract/schedules/day-plan';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useToday } from '@/utils/use-today';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, ...plan } = useDayPlan();
  const { today, next, offers, clashing } = plan;
  const hasWork = today.length > 0 || offers.length > 0 || next !== undefined;

  const minutes = today.reduce((total, { durationMin }) => total + durationMin, 0);
  const load =
    today.length > 0 ? [t('schedules.jobs', { count: today.length }), format.duration(minutes)] : [];
  const subtitle = dotted(format.capitalise(format.day(useToday())), ...load);

  return (
    <TabScreen title={t('shell.tabs.today')} subtitle={subtitle} actions={<InboxButton />} layout="fill">
      <QueryState query={query}>
        {() => (
          <List
            header={<TodaysJobs {...plan} />}
            items={offers}
            keyOf={({ id }) => id}
            renderItem={(job) => <OfferCard job={job} clash={clashing.has(job.id)} />}
            empty={hasWork ? undefined : <NoJobs title={t('schedules.today.none')} />}
            footer={hasWork && <UnsentLine />}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </TabScreen>
  );
}

function TodaysJobs({ today, next, offers, clashing }: DayPlan): ReactElement {
  const { t } = useTranslation();
  const day = useToday();
  return (
    <>
      <InvitationCards />
      {today.map((job) =>
        job.status === 'pending' ? (
          <OfferCard key={job.id} job={job} clash={clashing.has(job.id)} showDay={job.day !== day} />
        ) : (
          <MyJobCard key={job.id} job={job} clash={clashing.has(job.id)} showDay={job.day !== day} />
        ),
      )}
      {today.length === 0 && (next || offers.length > 0) && (
        <Callout icon="cafe-outline">{t('schedules.today.none')}</Callout>
      )}
      {next && (
        <Section plain title={t('schedules.today.next')}>
          <MyJobCard showDay job={next} clash={clashing.has(next.id)} />
        </Section>
      )}
      {offers.length > 0 && (
        <OffersHeading offers={offers} clash={offers.some(({ id }) => clashing.has(id))} />
      )}
    </>
  );
}
