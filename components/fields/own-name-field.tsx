import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './field';
import type { InputProps } from './input';
import { TextField } from './text-field';

export function OwnNameField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'> & InputProps,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('shell.welcome.name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
