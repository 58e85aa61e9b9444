/** Each once, and none that is missing. */
export function distinct(values: readonly (string | null | undefined)[]): string[] {
  return [...new Set(values)].filter((value) => typeof value === 'string');
}
