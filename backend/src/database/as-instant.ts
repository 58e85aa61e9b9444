/** SQL that writes a moment as the contract does, for JSON that PostgreSQL builds. */
export function asInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
