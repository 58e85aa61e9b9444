import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConcerns, useUnstaffed } from '@/api/schedules';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { CleaningList } from '@/components/schedules/cleaning-list';
import { ConcernRow } from '@/components/schedules/concern-row';
import { SelectionBar } from '@/components/schedules/selection-bar';
import { useSelection } from '@/components/schedules/use-selection';
import { Screen } from '@/components/screen';
import type { ConcernKind } from '@/contract/schedules/attention';
import { useOrganisation } from '@/store/organisation';

import type { ScreenProps } from '../navigation/routes';

interface ListProps<Kind> {
  organisationId: string;
  kind: Kind;
}

/** All the things of one kind that the schedule's banner has counted. */
export function AttentionScreen({ route }: ScreenProps<'Attention'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { organisation, query } = useOrganisation();
  const listOf = (organisationId: string): ReactElement =>
    kind === 'unassigned' || kind === 'unanswered' ? (
      <Unstaffed organisationId={organisationId} kind={kind} />
    ) : (
      <Concerns organisationId={organisationId} kind={kind} />
    );
  return (
    <Screen title={t('schedules.attention.title')} layout="fill">
      <QueryState query={query}>{() => organisation && listOf(organisation.id)}</QueryState>
    </Screen>
  );
}

function Concerns({ organisationId, kind }: ListProps<ConcernKind>): ReactElement {
  const query = useConcerns({ params: { organisationId }, query: { kind } });
  return (
    <QueryState query={query}>
      {({ concerns }) => (
        <List
          items={concerns}
          keyOf={({ id }) => id}
          renderItem={(concern) => (
            <RowsCard>
              <ConcernRow concern={concern} />
            </RowsCard>
          )}
          empty={<AllClear />}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}

/** These are fixed by finding a cleaner, which can be done for many at once. */
function Unstaffed({ organisationId, kind }: ListProps<'unassigned' | 'unanswered'>): ReactElement {
  const { t } = useTranslation();
  const selection = useSelection();
  const query = useUnstaffed({ params: { organisationId }, query: { kind } });
  const listing = { query, cleanings: query.data ?? [] };
  const startSelecting = listing.cleanings.length > 1 && (
    <Button
      variant="tinted"
      icon="checkmark-circle-outline"
      label={t('schedules.selection.several')}
      onPress={() => selection.add([])}
    />
  );
  return (
    <Page
      layout="fill"
      footer={selection.chosen ? <SelectionBar selection={selection} listing={listing} /> : startSelecting}
    >
      <CleaningList
        byDay
        listing={listing}
        selection={selection}
        empty={<AllClear />}
        onRefresh={query.refetch}
      />
    </Page>
  );
}

function AllClear(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="done"
      title={t('schedules.attention.clear')}
      action={{ label: t('schedules.attention.back'), onPress: () => navigation.goBack() }}
    />
  );
}
