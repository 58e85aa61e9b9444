import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../fields/text-field';

interface LinkFieldProps {
  form: UseFormReturn<{ link: string }, unknown, { link: string }>;
  onSubmit: () => void;
  onChangeText: () => void;
}

export function LinkField({ form, onSubmit, onChangeText }: LinkFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="link"
      label={t('calendars.link.label')}
      hint={t('calendars.link.hint')}
      icon="link-outline"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"

      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
    />
  );
}
