import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Chip, ChipRow } from '../chip';
import type { IconName } from '../icon';

/** How much of the chip before the chosen one stays in view. */
const PEEK = 56;

export interface Step {
  id: string;
  name: string;
  icon: IconName;
  done: boolean;
  /** "2/4", for a room that has been started. */
  tally?: string;
}

interface StepChipProps extends Step {
  selected: boolean;
  onChoose: (id: string) => void;
  onPlaced: (update: (offsets: Record<string, number>) => Record<string, number>) => void;
}

const StepChip = memo(function StepChip({
  id,
  name,
  icon,
  done,
  tally,
  selected,
  onChoose,
  onPlaced,
}: StepChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      label={tally && !done ? `${name} ${tally}` : name}
      icon={done ? 'checkmark-circle' : icon}
      iconTone={done ? 'green' : undefined}
      selected={selected}
      onPress={() => onChoose(id)}
      onLayout={({ nativeEvent: { layout } }) =>
        onPlaced((offsets) => (offsets[id] === layout.x ? offsets : { ...offsets, [id]: layout.x }))
      }
    />
  );
});

interface StepChipsProps {
  steps: readonly Step[];
  current: string;
  onChoose: (id: string) => void;
}

/** The steps of a job in one row, which keeps the current one in view. */
export function StepChips({ steps, current, onChoose }: StepChipsProps): ReactElement {
  const row = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[current] ?? 0;
  useEffect(() => row.current?.scrollTo({ x: Math.max(0, offset - PEEK) }), [offset]);

  return (
    <ChipRow ref={row}>
      {steps.map((step) => (
        <StepChip
          key={step.id}
          {...step}
          selected={step.id === current}
          onChoose={onChoose}
          onPlaced={setOffsets}
        />
      ))}
    </ChipRow>
  );
}
