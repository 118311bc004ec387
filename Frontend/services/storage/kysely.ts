import type * as KyselyModule from 'kysely';

import type { SqlConnection, SqlValue } from './backends';
import { PRIMARY_KEYS, type Tables } from './tables';

export type QueryBuilder = KyselyModule.Kysely<Tables>;

/** Loads the CommonJS build on first use. Hermes cannot compile the dynamic import in the ES module build. */
export function loadKysely(): typeof KyselyModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('kysely') as typeof KyselyModule;
}

/** A subquery over `values` with one parameter, so that the statement's text is the same for any count. */
export function selectValues(values: readonly string[]): KyselyModule.RawBuilder<string> {
  return loadKysely().sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

export async function countRows(builder: QueryBuilder, table: keyof Tables): Promise<number> {
  const { row_count: rowCount } = await builder
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('row_count'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Inserts `rows` with one statement and one parameter. A row with the same primary key is updated. */
export async function upsertRows<Table extends keyof Tables>(
  builder: QueryBuilder,
  table: Table,
  rows: readonly KyselyModule.Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const { sql } = loadKysely();
  const names = Object.keys(rows[0]);
  const keyNames: readonly string[] = PRIMARY_KEYS[table];
  const assignments = names
    .filter((name) => !keyNames.includes(name))
    .map((name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
  await sql`insert into ${sql.table(table)} (${sql.join(names.map((name) => sql.id(name)))})
    select ${sql.join(names.map((name) => sql`value ->> ${sql.lit(name)}`))} from json_each(${JSON.stringify(rows)}) where true
    on conflict (${sql.join(keyNames.map((name) => sql.id(name)))})
    do ${assignments.length > 0 ? sql`update set ${sql.join(assignments)}` : sql`nothing`}`.execute(builder);
}

function createDriver(connection: SqlConnection): KyselyModule.Driver {
  const databaseConnection: KyselyModule.DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await connection.executeQuery(sql, parameters as SqlValue[]),
    }),
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };
  const noop = (): Promise<void> => Promise.resolve();
  return {
    init: noop,
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: noop,
    beginTransaction: () => connection.executeScript('BEGIN IMMEDIATE'),
    commitTransaction: () => connection.executeScript('COMMIT'),
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; that failure must not mask the cause.
    rollbackTransaction: () => connection.executeScript('ROLLBACK').catch(noop),
    destroy: noop,
  };
}

/** The caller serialises access: see `Database`. */
export function createQueryBuilder(connection: SqlConnection): QueryBuilder {
  const { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } = loadKysely();
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => createDriver(connection),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (builder) => new SqliteIntrospector(builder),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
