import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorNote } from './error-note';
import { Sheet } from './sheet';

/** The part of a write's result that a form shows. */
export interface Saving {
  isPending: boolean;
  error: unknown;
}

interface FormSheetProps {
  title: string;
  subtitle?: string;
  dirty: boolean;
  saving: Saving;
  /** "Save" by default. */
  submitLabel?: string;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields, with its button and any failure pinned at the foot. */
export function FormSheet({ saving, submitLabel, onSubmit, ...sheet }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNote error={saving.error} />
      <Button label={submitLabel ?? t('common.save')} loading={saving.isPending} onPress={onSubmit} />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
