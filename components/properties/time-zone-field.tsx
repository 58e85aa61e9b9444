import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTimeZones } from '@/api/places';
import type { PropertyDetails } from '@/contract/properties/shapes';
import { matchesSearch } from '@/utils/matches-search';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { CheckRow } from '../check-row';
import { ChooseButton } from '../fields/chosen-value';
import { Field } from '../fields/field';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { QueryState } from '../query-state';
import { SearchField } from '../search-field';
import { Sheet } from '../sheet';
import { Text } from '../text';

const cityOf = (timeZone: string): string => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

export function TimeZoneField(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { field } = useController<PropertyDetails, 'timeZone'>({ name: 'timeZone' });
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');
  const zones = useTimeZones(undefined, { enabled: choosing });
  const label = t('properties.fields.timeZone');

  function choose(timeZone: string): void {
    field.onChange(timeZone);
    setChoosing(false);
  }

  return (
    <Field label={label} hint={t('properties.fields.timeThere', { time: format.time(now, field.value) })}>
      <ChooseButton
        label={label}
        icon="globe-outline"
        shown={cityOf(field.value)}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        fill
        visible={choosing}
        title={label}
        onClose={() => setChoosing(false)}
        header={<SearchField value={search} onChange={setSearch} />}
      >
        <QueryState query={zones}>
          {({ timeZones }) => (
            <List
              layout="rows"
              items={[...new Set([field.value, ...timeZones])].filter((zone) => matchesSearch(search, zone))}
              keyOf={(zone) => zone}
              renderItem={(zone) => (
                <CheckRow
                  kind="radio"
                  label={cityOf(zone)}
                  hint={format.zoneName(zone, now)}
                  trailing={<Text tone="muted">{format.time(now, zone)}</Text>}
                  checked={zone === field.value}
                  onChange={() => choose(zone)}
                />
              )}
              empty={<NoMatches />}
            />
          )}
        </QueryState>
      </Sheet>
    </Field>
  );
}
