import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@/utils/matches-search';

import { CheckRow } from '../check-row';
import { Chip } from '../chip';
import { Stack } from '../layout';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { SearchField } from '../search-field';
import { Sheet } from '../sheet';

export interface FilterOption {
  value: string | undefined;
  label: string;
  hint?: string;
}

interface FilterProps {
  label: string;
  options: FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

const SHORT_LIST = 10;

export function FilterChip(filter: FilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = filter.options.find(({ value }) => value === filter.value);
  return (
    <>
      <Chip
        role="button"
        label={chosen?.label ?? filter.label}
        aria-label={chosen && `${filter.label}, ${chosen.label}`}
        selected={filter.value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...filter} onClose={() => setOpen(false)} />}
    </>
  );
}

function OptionSheet({
  label,
  options,
  value,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const all: FilterOption[] = [{ value: undefined, label: t('common.all') }, ...options];
  const row = (option: FilterOption): ReactElement => (
    <CheckRow
      key={option.value ?? ''}
      kind="radio"
      label={option.label}
      hint={option.hint}
      checked={option.value === value}
      onChange={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );

  if (all.length <= SHORT_LIST) {
    return (
      <Sheet title={label} onClose={onClose}>
        <Stack gap="none">{all.map(row)}</Stack>
      </Sheet>
    );
  }
  return (
    <Sheet fill title={label} header={<SearchField value={search} onChange={setSearch} />} onClose={onClose}>
      <List
        layout="rows"
        items={all.filter((option) => matchesSearch(search, option.label, option.hint))}
        keyOf={(option) => option.value ?? ''}
        renderItem={row}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}
