import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countryName } from '@/locales/countries';
import { matchesSearch } from '@/utils/matches-search';
import { useLanguage } from '@/utils/use-format';

import { CheckRow } from '../check-row';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { SearchField } from '../search-field';
import { Sheet } from '../sheet';
import { Text } from '../text';

interface CountrySheetProps {
  chosen: CountryCode;
  onChoose: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet({ chosen, onChoose, onClose }: CountrySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const countries = useMemo(
    () =>
      getCountries()
        .map((code) => ({
          code,
          name: countryName(code, language),
          prefix: `+${getCountryCallingCode(code)}`,
        }))
        .sort(
          (a, b) => Number(b.code === chosen) - Number(a.code === chosen) || a.name.localeCompare(b.name),
        ),
    [language, chosen],
  );
  return (
    <Sheet
      fill
      title={t('common.country')}
      onClose={onClose}
      header={<SearchField value={search} onChange={setSearch} />}
    >
      <List
        layout="rows"
        items={countries.filter(({ code, name, prefix }) => matchesSearch(search, name, prefix, code))}
        keyOf={({ code }) => code}
        renderItem={({ code, name, prefix }) => (
          <CheckRow
            kind="radio"
            label={name}
            checked={code === chosen}
            onChange={() => onChoose(code)}
            trailing={<Text tone="muted">{prefix}</Text>}
          />
        )}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}
