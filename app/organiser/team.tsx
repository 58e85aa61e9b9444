import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/api/teams';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { NoMatches } from '@/components/no-matches';
import { QueryState } from '@/components/query-state';
import { TabScreen } from '@/components/screen';
import { SearchField, WORTH_SEARCHING } from '@/components/search-field';
import { cleanersFirst } from '@/components/teams/by-role';
import { MemberRow } from '@/components/teams/member-row';
import { OrganisationSwitcher } from '@/components/teams/organisation-switcher';
import { useOrganisation } from '@/store/organisation';
import { matchesSearch } from '@/utils/matches-search';

import type { TabProps } from '../navigation/routes';

export function TeamScreen({ navigation }: TabProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const { organisation, choices, query } = useOrganisation();
  const team = useMembers(organisation && { params: { organisationId: organisation.id } });
  const [search, setSearch] = useState('');
  const members = team.data?.members ?? [];
  const alone = members.length <= 1;
  const searchable = members.length >= WORTH_SEARCHING || search !== '';
  const invite = {
    label: t('teams.invite.cleaner.title'),
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('Invite'),
  } as const;

  return (
    <TabScreen
      layout="fill"
      title={t('shell.tabs.team')}
      subtitle={alone ? organisation?.name : t('teams.people', { count: members.length })}
      actions={!alone && <IconButton variant="primary" {...invite} label={t('shell.titles.invite')} />}
      header={
        (searchable || choices.length > 1) && (
          <>
            <OrganisationSwitcher />
            {searchable && <SearchField value={search} onChange={setSearch} />}
          </>
        )
      }
    >
      <QueryState<unknown> query={organisation ? team : query}>
        {() => (
          <List
            items={
              alone
                ? []
                : cleanersFirst(members).filter(({ name, phone }) => matchesSearch(search, name, phone))
            }
            keyOf={({ id }) => id}
            sectionOf={({ role }) => t(`teams.sections.${role}`)}
            renderItem={(member) => (
              <RowsCard>
                <MemberRow member={member} />
              </RowsCard>
            )}
            empty={
              alone ? (
                <EmptyState
                  picture="team"
                  title={t('teams.alone.title')}
                  message={t('teams.alone.message')}
                  action={invite}
                />
              ) : (
                <NoMatches />
              )
            }
            onRefresh={team.refetch}
          />
        )}
      </QueryState>
    </TabScreen>
  );
}
