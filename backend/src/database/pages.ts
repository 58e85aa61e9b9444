/** Takes `rows` read with a limit of `size + 1`. `last` ends the page, and is given only if another page follows. */
export function cutPage<Row>(rows: Row[], size: number): { page: Row[]; last: Row | undefined } {
  return { page: rows.slice(0, size), last: rows.length > size ? rows[size - 1] : undefined };
}
