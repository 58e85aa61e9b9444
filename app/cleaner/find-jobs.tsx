import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCleanerProfile, useOpenings, useSaveCleanerProfile } from '@/api/recruiting';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { useKilometres } from '@/components/recruiting/distances';
import { ListedSwitch } from '@/components/recruiting/listed-switch';
import { OpeningCard } from '@/components/recruiting/opening-card';
import { TabScreen } from '@/components/screen';
import type { CleanerProfile } from '@/contract/recruiting/shapes';

import type { TabProps } from '../navigation/routes';

export function FindJobsScreen({ navigation }: TabProps<'FindJobs'>): ReactElement {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const query = useCleanerProfile();
  const profile = query.data?.profile ?? undefined;
  const edit = (): void => navigation.navigate('CleanerProfile');

  return (
    <TabScreen
      title={t('shell.tabs.findJobs')}
      subtitle={profile && t('recruiting.jobs.within', { distance: kilometres(profile.radiusKm) })}
      actions={
        profile && (
          <IconButton
            variant="filled"
            icon="person-circle-outline"
            label={t('shell.titles.cleanerProfile')}
            onPress={edit}
          />
        )
      }
      layout="fill"
    >
      <QueryState query={query}>
        {() =>
          profile ? (
            <Openings profile={profile} onEdit={edit} />
          ) : (
            <Page>
              <EmptyState
                picture="map"
                title={t('recruiting.jobs.noProfile')}
                message={t('recruiting.jobs.noProfileHint')}
                action={{ label: t('recruiting.jobs.makeProfile'), onPress: edit }}
              />
            </Page>
          )
        }
      </QueryState>
    </TabScreen>
  );
}

function Openings({ profile, onEdit }: { profile: CleanerProfile; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useOpenings();
  const save = useSaveCleanerProfile();
  return (
    <QueryState query={query}>
      {({ openings }) => (
        <List
          header={
            <ListedSwitch
              value={profile.listed}
              onChange={(listed) => save.mutate({ body: { ...profile, listed } })}
            />
          }
          items={openings}
          keyOf={({ id }) => id}
          renderItem={(opening) => <OpeningCard opening={opening} />}
          empty={
            <EmptyState
              picture="search"
              title={t('recruiting.jobs.empty')}
              message={t('recruiting.jobs.emptyHint')}
              action={{ label: t('recruiting.jobs.editProfile'), onPress: onEdit }}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
