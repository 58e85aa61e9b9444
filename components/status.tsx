import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import type { IconName } from './icon';
import { Pill } from './pill';
import { Strip } from './strip';
import type { Tone } from './theme';

/** How each status looks, everywhere. `unassigned` is pending with no cleaner; `incomplete` was closed unfinished. */
export const STATUS_LOOKS = {
  unassigned: { label: 'common.status.unassigned', tone: 'red', icon: 'alert-circle-outline' },
  pending: { label: 'common.status.pending', tone: 'amber', icon: 'time-outline' },
  accepted: { label: 'common.status.accepted', tone: 'primary', icon: 'checkmark' },
  proposed: { label: 'common.status.proposed', tone: 'violet', icon: 'swap-horizontal' },
  in_progress: { label: 'common.status.inProgress', tone: 'cyan', icon: 'play' },
  done: { label: 'common.status.done', tone: 'green', icon: 'checkmark-done' },
  incomplete: { label: 'reports.incomplete', tone: 'amber', icon: 'alert-circle-outline' },
  cancelled: { label: 'common.status.cancelled', tone: 'neutral', icon: 'close' },
} as const satisfies Record<string, { label: string; tone: Tone; icon: IconName }>;

type ShownStatus = keyof typeof STATUS_LOOKS;

interface StatusProps {
  status: ShownStatus;
  /** In place of the status's own word. */
  label?: string;
}

export function StatusPill({ status, label }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const look = STATUS_LOOKS[status];
  return <Pill {...look} label={label ?? t(look.label)} />;
}

export function StatusStrip({ status, label }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const look = STATUS_LOOKS[status];
  return <Strip {...look} label={label ?? t(look.label)} />;
}

export function shownStatus({
  status,
  cleaner,
  incomplete,
}: Pick<CleaningSummary, 'status' | 'cleaner'> & { incomplete?: boolean }): ShownStatus {
  if (incomplete) return 'incomplete';
  return status === 'pending' && !cleaner ? 'unassigned' : status;
}
