import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDaysOff, useMyJobs } from '@/api/schedules';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { clashingIds } from '@/contract/schedules/clashes';
import { dotted } from '@/locales/common-words';
import { useUnsentStatuses } from '@/store/job-queue/hooks';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { List } from '../list';
import { QueryState } from '../query-state';
import { MyJobCard } from './my-job-card';

interface MyJobsProps {
  when: 'coming' | 'past';
  header?: ReactNode;
  empty: ReactElement;
}

/** A cleaner's jobs for all their clients, day by day. */
export function MyJobs({ when, header, empty }: MyJobsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useMyJobs({ query: { when } });
  const jobs = useUnsentStatuses(query.data);
  const daysOff = useDaysOff().data?.daysOff;
  const clashing = useMemo(() => clashingIds(jobs && when === 'coming' ? jobs : []), [jobs, when]);

  const headingOf = ({ day, property }: CleaningSummary): string => {
    const heading = format.capitalise(format.relativeDay(day, now, property.timeZone));
    return dotted(heading, daysOff?.includes(day) && t('schedules.daysOff.one'));
  };
  return (
    <List
      items={jobs ?? []}
      keyOf={({ id }) => id}
      sectionOf={headingOf}
      renderItem={(job) => <MyJobCard job={job} clash={clashing.has(job.id)} />}
      header={header}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      paging={query}
      onRefresh={query.refetch}
    />
  );
}
