import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './button';
import { ErrorNote } from './error-note';

/** The part of a write's result that a form shows. */
export interface Saving {
  isPending: boolean;
  error: unknown;
}

interface SubmitButtonProps extends Omit<ButtonProps, 'loading'> {
  saving: Saving;
}

/** A form's button, under the reason why its last try failed. */
export function SubmitButton({ saving, ...button }: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorNote error={saving.error} />
      <Button loading={saving.isPending} {...button} />
    </>
  );
}
