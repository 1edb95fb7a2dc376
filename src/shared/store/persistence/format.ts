import type { JsonStorage } from './JsonStorage';

const FORMAT_KEY = 'formatVersion';

/** Reads the stored values and returns the ones to write in their new form. */
type Migration = (storage: JsonStorage) => Promise<Record<string, unknown>>;

/** The migration at index n converts format n + 1 to format n + 2. Never edit a released one. */
const MIGRATIONS: readonly Migration[] = [];

/** The data was written by a later release, and this one would damage it. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** Brings one user's stored data to the current format. Each step is one atomic write. */
export async function migrateStorage(storage: JsonStorage, migrations = MIGRATIONS): Promise<void> {
  const currentVersion = migrations.length + 1;
  const [storedVersion] = (await storage.loadValues<number>(FORMAT_KEY)).values();
  if (storedVersion === undefined) {
    return storage.saveValues({ [FORMAT_KEY]: currentVersion });
  }
  if (storedVersion > currentVersion) {
    throw new NewerFormatError(`Stored formatVersion ${storedVersion} is above ${currentVersion}.`);
  }
  let version = storedVersion;
  for (const migration of migrations.slice(storedVersion - 1)) {
    version += 1;
    await storage.saveValues({ ...(await migration(storage)), [FORMAT_KEY]: version });
  }
}
