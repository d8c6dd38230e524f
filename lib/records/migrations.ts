type Migration = (data: unknown) => unknown;

/** Entry N turns all of a keeper's data from format N + 1 into format N + 2. */
const MIGRATIONS: readonly Migration[] = [];

/** The store and backups share this number, and the migrations. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function isKnownFormat(version: unknown): version is number {
  return Number.isInteger(version) && Number(version) >= 1 && Number(version) <= FORMAT_VERSION;
}

export function migrate(data: unknown, from: number, migrations = MIGRATIONS): unknown {
  return migrations.slice(from - 1).reduce((older, step) => step(older), data);
}
