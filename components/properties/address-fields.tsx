import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StreetAddress, Town } from '@/contract/places/shapes';
import type { Address } from '@/contract/properties/shapes';
import type { Position } from '@/contract/shapes';

import { PositionChoice } from './position-choice';
import { StreetField } from './street-field';
import { TownField } from './town-field';

export const NO_ADDRESS: Address = { street: '', town: '', lat: 0, lng: 0, positionExact: false };

/** The `address` of the surrounding form: first the town, and then the street and the exact position. */
export function AddressFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, clearErrors } = useFormContext<{ address: Address }>();
  const {
    field: { value: address, onChange },
    formState,
  } = useController({ control, name: 'address' });
  // A suggested street's position holds only for as long as the street is left as it was suggested.
  const [suggested, setSuggested] = useState<{ street: string; before: Address }>();

  const change = (changes: Partial<Address>): void => onChange({ ...getValues('address'), ...changes });

  function chooseTown(town: Town | null): void {
    if (!town) return change({ town: '' });
    clearErrors('address');
    setSuggested(undefined);
    change({ town: town.name, lat: town.lat, lng: town.lng, timeZone: town.timeZone, positionExact: false });
  }

  function typeStreet(street: string): void {
    const stillThere =
      suggested && [',', ' '].some((mark) => `${street} `.startsWith(suggested.street + mark));
    if (stillThere) return change({ street });
    setSuggested(undefined);
    change({ ...suggested?.before, street });
  }

  function chooseStreet({ street, lat, lng }: StreetAddress): void {
    setSuggested({ street, before: suggested?.before ?? address });
    change({ street, lat, lng, positionExact: true });
  }

  function pin(position: Position): void {
    setSuggested(undefined);
    change({ ...position, positionExact: true });
  }

  return (
    <>
      <TownField
        label={t('properties.address.town')}
        value={address.town}
        onChange={chooseTown}
        error={formState.errors.address?.town?.message}
        autoFocus={!address.town}
      />
      {address.town !== '' && (
        <>
          <StreetField value={address.street} around={address} onType={typeStreet} onChoose={chooseStreet} />
          <PositionChoice address={address} onPin={pin} />
        </>
      )}
    </>
  );
}
