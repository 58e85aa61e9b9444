import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { errorSentence } from '@/api/errors';

import { Callout } from './callout';

/** Why a form could not be saved. Nothing shows without an error. */
export function ErrorNote({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Callout role="alert" tone="red" icon="alert-circle">
      {errorSentence(t, error)}
    </Callout>
  );
}
