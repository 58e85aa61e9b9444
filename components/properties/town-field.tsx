import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTownSuggestions } from '@/api/places';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, type Town } from '@/contract/places/shapes';

import { RowsCard } from '../card';
import { ErrorNote } from '../error-note';
import { Field } from '../fields/field';
import { Input } from '../fields/input';
import { IconButton } from '../icon-button';
import { Stack } from '../layout';
import { ListRow } from '../list-row';

interface TownFieldProps {
  label: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  /** The name of the chosen town. Empty while there is none. */
  value: string;
  /** Called with null when typing starts again. */
  onChange: (town: Town | null) => void;
}

function whereItIs(t: TFunction, { near, region, country }: Town): string {
  const area = region ? `${region}, ${country}` : country;
  return near ? t('properties.address.near', { city: near, area }) : area;
}

/** A town, chosen from what the backend suggests for the typed letters. */
export function TownField({ label, hint, error, autoFocus, value, onChange }: TownFieldProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searching = !value && search.trim().length >= MIN_SEARCH_LENGTH;
  const suggestions = useTownSuggestions(searching ? { query: { search } } : undefined);
  const towns = searching ? suggestions.data?.towns : undefined;
  const [likeliest] = towns ?? [];

  function type(typed: string): void {
    setSearch(typed);
    if (value) onChange(null);
  }

  return (
    <Stack gap="sm">
      <Field
        label={label}
        hint={towns ? undefined : hint}
        error={towns?.length === 0 ? t('properties.address.noSuchTown') : error}
      >
        <Input
          aria-label={label}
          icon="location-outline"
          value={value || search}
          onChangeText={type}
          onSubmitEditing={() => likeliest && !suggestions.isPlaceholderData && onChange(likeliest)}
          invalid={Boolean(error)}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoComplete="off"
          maxLength={MAX_SEARCH_LENGTH}
          trailing={
            Boolean(value || search) && (
              <IconButton
                icon="close-circle"
                tone="muted"
                label={t('common.clear')}
                loading={suggestions.isLoading}
                onPress={() => type('')}
              />
            )
          }
        />
      </Field>
      <ErrorNote error={suggestions.error} />
      {likeliest && (
        <RowsCard>
          {towns?.map((town) => (
            <ListRow
              key={`${town.name} ${town.lat} ${town.lng}`}
              title={town.alsoCalled ? `${town.name} (${town.alsoCalled})` : town.name}
              subtitle={whereItIs(t, town)}
              chevron={false}
              onPress={() => onChange(town)}
            />
          ))}
        </RowsCard>
      )}
    </Stack>
  );
}
