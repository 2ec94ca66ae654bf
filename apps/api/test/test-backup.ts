import { sql } from 'kysely';

import { runAsSystem } from '../src/database/scope';

/** In creation order, which satisfies the foreign keys. */
async function listUserTables(database) {
  const { rows } = await sql`
    select polrelid::regclass::text as name from pg_policy where polname = 'own_rows' order by polrelid
  `.execute(database);
  return rows.map(({ name }) => sql.raw(name));
}

/** Copies every user's rows. Returns a function that restores them and, as an operator does, changes the epoch. */
export async function backUpDatabase({ database }) {
  const copies = [];
  for (const table of await listUserTables(database)) {
    const { rows } = await runAsSystem(database, ({ databaseTransaction }) =>
      sql`select coalesce(json_agg(${table}), '[]')::text as json from ${table}`.execute(databaseTransaction),
    );
    copies.push({ table, json: rows[0].json });
  }

  return async function restoreDatabase() {
    await runAsSystem(database, async ({ databaseTransaction }) => {
      await databaseTransaction.deleteFrom('profiles').execute();
      for (const { table, json } of copies) {
        await sql`
          insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, ${json})
        `.execute(databaseTransaction);
      }
    });
    await sql`update database_epoch set epoch = gen_random_uuid()`.execute(database);
  };
}
