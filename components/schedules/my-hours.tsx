import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyHours } from '@/api/schedules';
import { groupBy } from '@/contract/lists';
import type { ClientHours } from '@/contract/schedules/shapes';
import { useFormat } from '@/utils/use-format';

import { RowsCard } from '../card';
import { List } from '../list';
import { ListRow } from '../list-row';
import { QueryState } from '../query-state';
import { Section } from '../section';
import { Text } from '../text';

/** The time between check-in and finish, by month and client. */
export function MyHours({ empty }: { empty: ReactElement }): ReactElement {
  const query = useMyHours();
  return (
    <QueryState query={query}>
      {({ hours }) => (
        <List
          items={[...groupBy(hours, ({ month }) => month)]}
          keyOf={([month]) => month}
          renderItem={([month, clients]) => <Month month={month} clients={clients} />}
          empty={empty}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}

function Month({ month, clients }: { month: string; clients: ClientHours[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const total = clients.reduce((sum, { minutes }) => sum + minutes, 0);
  return (
    <Section
      plain
      title={format.capitalise(format.monthYear(month))}
      action={<Text variant="strong">{format.duration(total)}</Text>}
    >
      <RowsCard>
        {clients.map(({ organisationId, client, ownClient, jobs, minutes }) => (
          <ListRow
            key={organisationId + client}
            icon={ownClient ? 'person-outline' : 'business-outline'}
            title={client}
            subtitle={t('schedules.jobs', { count: jobs })}
            trailing={<Text tone="secondary">{format.duration(minutes)}</Text>}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
