import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStreetSuggestions } from '@/api/places';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, type StreetAddress } from '@/contract/places/shapes';
import type { Position } from '@/contract/shapes';

import { RowsCard } from '../card';
import { Field } from '../fields/field';
import { Input } from '../fields/input';
import { ListRow } from '../list-row';

interface StreetFieldProps {
  value: string;
  around: Position;
  onType: (street: string) => void;
  onChoose: (address: StreetAddress) => void;
}

/** The street is typed. Where the server knows the area's addresses, it suggests them too. */
export function StreetField({
  value,
  around: { lat, lng },
  onType,
  onChoose,
}: StreetFieldProps): ReactElement {
  const { t } = useTranslation();
  const [settled, setSettled] = useState(value);
  const searching = value !== settled && value.trim().length >= MIN_SEARCH_LENGTH;
  const suggestions = useStreetSuggestions(searching ? { query: { search: value, lat, lng } } : undefined);
  const addresses = (searching && suggestions.data?.addresses) || [];
  const label = t('properties.address.street');

  function choose(address: StreetAddress): void {
    setSettled(address.street);
    onChoose(address);
  }

  return (
    <Field label={label}>
      <Input
        aria-label={label}
        icon="navigate-outline"
        value={value}
        onChangeText={onType}
        autoFocus={!value}
        autoCorrect={false}
        autoComplete="address-line1"
        maxLength={MAX_SEARCH_LENGTH}
      />
      {addresses.length > 0 && (
        <RowsCard>
          {addresses.map((address) => (
            <ListRow
              key={Object.values(address).join()}
              title={address.street}
              subtitle={address.town}
              chevron={false}
              onPress={() => choose(address)}
            />
          ))}
        </RowsCard>
      )}
    </Field>
  );
}
