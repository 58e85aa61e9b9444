/** Those of a form's values that the user has changed. */
export function changedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const field in values) if (dirtyFields[field]) changed[field] = values[field];
  return changed;
}
