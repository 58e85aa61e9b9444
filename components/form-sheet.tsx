import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from './sheet';
import { type Saving, SubmitButton } from './submit-button';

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
  const footer = <SubmitButton label={submitLabel ?? t('common.save')} saving={saving} onPress={onSubmit} />;
  return <Sheet footer={footer} {...sheet} />;
}
