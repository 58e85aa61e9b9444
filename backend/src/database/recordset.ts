import { getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';

/**
 * Rows of `table` under the name `given`, read from the placeholder `rows`, which takes them as JSON. With all its
 * rows in one parameter, a statement is prepared once for any number of them.
 */
export function givenRows(table: Table): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  return sql`json_to_recordset(${sql.placeholder('rows')}::json) as given(${sql.raw(columns.join())})`;
}

/** For an update that sets every column from `givenRows`. */
export function givenValues(table: Table): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [field, sql.raw(`given."${field}"`)]),
  );
}
