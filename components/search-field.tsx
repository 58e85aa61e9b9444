import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from './fields/input';
import { IconButton } from './icon-button';

/** From this many on, a list of people or properties gets a search field. */
export const WORTH_SEARCHING = 7;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Also the placeholder. "Search" by default. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, label, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      compact
      role="searchbox"
      icon="search-outline"
      aria-label={name}
      placeholder={name}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
