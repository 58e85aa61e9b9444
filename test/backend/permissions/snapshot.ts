import type { Pool } from 'pg';

/** Keeps a copy of every table, so that each call can start from the same data. */
export async function takeSnapshot(pool: Pool) {
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const tables: string[] = rows.map(({ tablename }) => tablename);
  const copies = tables.map((table) => `create table snapshot.${table} as table ${table}`);
  await pool.query(['create schema snapshot', ...copies].join(';'));

  // One statement for all the tables, since foreign keys are checked at its end.
  const together = (statement: (table: string) => string) =>
    `with ${tables.map((table, index) => `step${index} as (${statement(table)})`)} select`;
  const emptying = together((table) => `delete from ${table}`);
  const filling = together((table) => `insert into ${table} overriding system value table snapshot.${table}`);

  const contents = (table: string) => `array(select kept::text from ${table} kept order by 1)`;
  const differences = tables
    .map((table) => `select '${table}' as name where ${contents(table)} <> ${contents(`snapshot.${table}`)}`)
    .join(' union all ');

  return {
    restore: () => pool.query(`${emptying}; ${filling}`),
    changedTables: async () => (await pool.query(differences)).rows.map(({ name }) => name),
  };
}
