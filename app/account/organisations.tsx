import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateOrganisation, useOrganisations } from '@/api/teams';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { InvitationCards } from '@/components/teams/invitation-cards';
import { OrganisationRow } from '@/components/teams/organisation-row';
import { chooseOrganisation, useUser } from '@/store/session';
import { useFormat } from '@/utils/use-format';

export function OrganisationsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const query = useOrganisations();
  const start = useCreateOrganisation({ inline: false, onSuccess: ({ id }) => chooseOrganisation(id) });

  return (
    <Screen title={t('teams.organisations.title')}>
      <InvitationCards />
      <QueryState query={query}>
        {({ organisations }) => (
          <>
            {organisations.length > 0 ? (
              <RowsCard>
                {organisations.map((organisation) => (
                  <OrganisationRow key={organisation.id} organisation={organisation} />
                ))}
              </RowsCard>
            ) : (
              <EmptyState
                picture="team"
                title={t('teams.organisations.none')}
                message={t('teams.organisations.howToJoin', { phone: format.phone(user.phone) })}
              />
            )}
            {user.role === 'organiser' && !organisations.some(({ own }) => own) && (
              <Button
                variant="tinted"
                icon="add"
                label={t('teams.organisations.start')}
                loading={start.isPending}
                onPress={() => start.mutate({ body: {} })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
