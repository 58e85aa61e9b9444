import type { SetUp } from '@/contract/schedules/shapes';

export const STEPS = ['property', 'cleanings', 'cleaner'] as const;
export type Step = (typeof STEPS)[number];

export function stepsLeft({ property, hasCleanings, hasCleaner }: SetUp): Step[] {
  const done = { property: property !== null, cleanings: hasCleanings, cleaner: hasCleaner };
  return STEPS.filter((step) => !done[step]);
}
