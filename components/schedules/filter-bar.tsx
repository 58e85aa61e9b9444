import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePropertyNames } from '@/api/properties';
import { useMembers } from '@/api/teams';
import { type ScheduleFilters, statusFilter } from '@/contract/schedules/shapes';

import { Chip, ChipRow } from '../chip';
import { Stack } from '../layout';
import { SearchField } from '../search-field';
import { STATUS_LOOKS } from '../status';
import { space } from '../theme';
import { FilterChip, type FilterOption } from './filter-chip';

const FILTERS = ['client', 'status', 'cleanerId', 'propertyId'] as const;

function useOptions(organisationId: string): Record<(typeof FILTERS)[number], FilterOption[]> {
  const { t } = useTranslation();
  const params = { organisationId };
  const properties = usePropertyNames({ params }).data?.properties ?? [];
  const members = useMembers({ params }).data?.members ?? [];
  const clients = [...new Set(properties.map(({ clientName }) => clientName))].filter(Boolean);
  return {
    status: statusFilter.options.map((value) => ({
      value,
      label: t(value === 'unanswered' ? 'schedules.filters.unanswered' : STATUS_LOOKS[value].label),
    })),
    cleanerId: members.map(({ id, name }) => ({ value: id, label: name })),
    propertyId: properties.map(({ id, name, town }) => ({ value: id, label: name, hint: town })),
    client: clients
      .sort((one, other) => one.localeCompare(other))
      .map((name) => ({ value: name, label: name })),
  };
}

interface FilterBarProps {
  organisationId: string;
  filters: ScheduleFilters;
  onChange: (filters: ScheduleFilters) => void;
  onSelect: () => void;
}

/** The tools of a company's schedule: search, filters, and choosing several. */
export function FilterBar({ organisationId, filters, onChange, onSelect }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const options = useOptions(organisationId);
  return (
    <Stack gap="xs" style={styles.bar}>
      <SearchField
        label={t('schedules.filters.search')}
        value={filters.search ?? ''}
        onChange={(search) => onChange({ ...filters, search })}
      />
      <ChipRow>
        <Chip icon="checkmark-circle-outline" label={t('schedules.selection.start')} onPress={onSelect} />
        {FILTERS.filter((name) => options[name].length > 0).map((name) => (
          <FilterChip
            key={name}
            label={t(`schedules.filters.${name}`)}
            options={options[name]}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A chip's target is taller than it looks.
  bar: { marginBottom: -space.xs },
});
