import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted } from '@/locales/common-words';
import { useOrganisation } from '@/store/organisation';
import { chooseOrganisation } from '@/store/session';

import { CheckRow } from '../check-row';
import { Chip, ChipRow } from '../chip';
import { Stack } from '../layout';
import { Sheet } from '../sheet';

/** For the header of an organiser's tab. Somebody who runs only one organisation sees nothing. */
export function OrganisationSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { organisation, choices } = useOrganisation();
  const [open, setOpen] = useState(false);
  if (!organisation || choices.length < 2) return null;

  function choose(organisationId: string): void {
    setOpen(false);
    chooseOrganisation(organisationId);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={organisation.name}
          aria-label={t('teams.organisations.switchFrom', { name: organisation.name })}
          icon="business-outline"
          trailingIcon="chevron-down"
          onPress={() => setOpen(true)}
        />
      </ChipRow>
      <Sheet visible={open} title={t('teams.organisations.switch')} onClose={() => setOpen(false)}>
        <Stack gap="none">
          {choices.map(({ id, name, role, propertyCount }) => (
            <CheckRow
              key={id}
              kind="radio"
              label={name}
              hint={dotted(t(`teams.roles.${role}`), t('properties.count', { count: propertyCount }))}
              checked={id === organisation.id}
              onChange={() => choose(id)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
