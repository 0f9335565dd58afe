import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql } from "kysely";

const FOLDER = new URL("../../migrations/", import.meta.url);

const fromFile = (name) => ({
  up: async (db) => sql.raw(await readFile(new URL(name, FOLDER), "utf8")).execute(db),
});

/** Applies new migrations in one transaction, under a lock that other processes wait for. */
export async function migrate(db) {
  const names = await readdir(FOLDER);
  const migrations = Object.fromEntries(names.map((name) => [name, fromFile(name)]));
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
