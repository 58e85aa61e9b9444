import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportListings } from '@/api/management';
import { useMembers } from '@/api/teams';
import {
  type Connection,
  type ImportOutcome,
  listingImport,
  type ListingImport,
  VENDOR_NAMES,
} from '@/contract/management/shapes';

import { PickerField } from '../fields/picker-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { cleanersFirst } from '../teams/by-role';
import { useMemberLabel } from '../teams/use-member-label';

const cleanerChoice = listingImport.pick({ defaultCleanerId: true });

interface ImportSheetProps {
  connection: Connection;
  listings: ListingImport['listings'];
  onImported: (outcome: ImportOutcome) => void;
  onClose: () => void;
}

/** Says what an import will do, and asks who cleans the new properties. */
export function ImportSheet({ connection, listings, onImported, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = useMemberLabel();
  const { id: connectionId, organisationId, vendor } = connection;
  const members = useMembers({ params: { organisationId } }).data?.members ?? [];
  const form = useZodForm(cleanerChoice, { defaultCleanerId: null });
  const save = useImportListings({ onSuccess: onImported });
  const created = listings.filter(({ propertyId }) => !propertyId).length;
  const linked = listings.length - created;

  return (
    <FormSheet
      title={t('management.import.action', { count: listings.length })}
      dirty={false}
      saving={save}
      submitLabel={t('management.import.submit')}
      onSubmit={form.handleSubmit((body) =>
        save.mutate({ params: { connectionId }, body: { ...body, listings } }),
      )}
      onClose={onClose}
    >
      <Stack gap="none">
        {created > 0 && (
          <ListRow
            icon="home-outline"
            tone="primary"
            title={t('management.import.creates', { count: created })}
            subtitle={t('management.import.createsHint', { name: VENDOR_NAMES[vendor] })}
          />
        )}
        {linked > 0 && (
          <ListRow
            icon="link-outline"
            tone="green"
            title={t('management.import.links', { count: linked })}
            subtitle={t('management.import.linksHint')}
          />
        )}
      </Stack>
      {created > 0 && (
        <PickerField
          control={form.control}
          name="defaultCleanerId"
          icon="person-outline"
          label={t('management.import.cleaner')}
          hint={t('management.import.cleanerHint')}
          options={[
            { value: null, label: t('series.form.later') },
            ...cleanersFirst(members).map((member) => ({ value: member.id, label: labelOf(member) })),
          ]}
        />
      )}
    </FormSheet>
  );
}
