import { useCallback, useState } from 'react';

import { allows } from '@/contract/cleanings/commands';
import type { CleaningSummary } from '@/contract/cleanings/shapes';

/** Cleanings chosen to be assigned together. They stay chosen from one day or filter to the next. */
export interface Selection {
  /** Undefined unless the organiser is choosing. */
  chosen: ReadonlyMap<string, CleaningSummary> | undefined;
  add: (cleanings: CleaningSummary[]) => void;
  toggle: (cleaning: CleaningSummary) => void;
  stop: () => void;
}

function withAdded(chosen: Selection['chosen'], cleanings: CleaningSummary[]): Map<string, CleaningSummary> {
  const assignable = cleanings.filter((cleaning) => allows(cleaning, 'assign'));
  return new Map([...(chosen ?? []), ...assignable.map((cleaning) => [cleaning.id, cleaning] as const)]);
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<Selection['chosen']>();
  const toggle = useCallback((cleaning: CleaningSummary) => {
    setChosen((before) => {
      const after = withAdded(before, [cleaning]);
      if (before?.has(cleaning.id)) after.delete(cleaning.id);
      return after;
    });
  }, []);
  const stop = useCallback(() => setChosen(undefined), []);
  return { chosen, toggle, stop, add: (cleanings) => setChosen((before) => withAdded(before, cleanings)) };
}
