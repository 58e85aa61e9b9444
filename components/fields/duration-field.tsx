import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DURATION_STEP } from '@/contract/properties/shapes';
import { useFormat } from '@/utils/use-format';

import type { FieldProps } from './field';
import { StepperField } from './stepper-field';

/** Its value is in minutes. */
export function DurationField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { max: number },
): ReactElement {
  return <StepperField min={DURATION_STEP} step={DURATION_STEP} display={useFormat().duration} {...props} />;
}
