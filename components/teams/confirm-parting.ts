import type { TFunction } from 'i18next';

import { confirm } from '../confirm';

/** Asks before one of the ways in which a person and a team part. `name` is the other side's. */
export function confirmParting(
  t: TFunction,
  way: 'remove' | 'withdraw' | 'leave' | 'close',
  name: string,
): Promise<boolean> {
  return confirm({
    title: t(`offboarding.${way}.question`, { name }),
    message: t(`offboarding.${way}.message`),
    confirmLabel: t(`offboarding.${way}.action`),
    danger: true,
  });
}
