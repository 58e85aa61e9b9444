import type { InputBoxProps } from './input-box';

export interface MomentInputProps extends InputBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-03-10` or `11:00`, and null while empty. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The first and last days on offer. */
  min?: string;
  max?: string;
}
