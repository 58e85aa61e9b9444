import { type Column, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from './connection';

/** Builds a Drizzle prepared statement once for each pool or connection. For queries on a hot path. */
export function prepared<Statement>(build: (db: Database) => Statement): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** PostgreSQL keeps no statement under this name. For a query that is prepared in its usual form only. */
export const UNNAMED = '';

/** Unlike `inArray`, it takes all the values in one parameter, which a prepared statement needs. */
export function isAnyOf(column: Column, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

/** `isAnyOf` for a placeholder's ids. The subquery hides how many, so that one plan serves every run. */
export function among(column: PgColumn, placeholder: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholder)}::uuid[])::uuid[])`;
}

/** A prepared read of a table's whole rows by the ids in one column. */
export function rowsBy<Table extends PgTable>(
  name: string,
  table: Table,
  column: PgColumn,
  order: PgColumn[] = [],
): (db: Database, ids: string[]) => Promise<Table['$inferSelect'][]> {
  const reading = (where: SQL, statementName: string) =>
    prepared((db) =>
      db
        .select()
        .from<PgTable>(table)
        .where(where)
        .orderBy(...order)
        .prepare(statementName),
    );
  const byOne = reading(eq(column, sql.placeholder('id')), name);
  const byMany = reading(isAnyOf(column, sql.placeholder('ids')), `${name}_many`);
  return async (db, ids) => {
    if (ids.length === 0) return [];
    return ids.length === 1 ? byOne(db).execute({ id: ids[0] }) : byMany(db).execute({ ids });
  };
}
