import { createMemoryStorage } from '../../../dev/standIns/memory/storage';
import { migrateStorage, NewerFormatError } from '../../../src/shared/store/persistence/format';
import { createJsonStorage } from '../../../src/shared/store/persistence/JsonStorage';

const MIGRATIONS = [async () => ({ second: true }), async () => ({ third: true })];

async function migrateValues(values) {
  const storage = createJsonStorage(createMemoryStorage(), 'user/');
  await storage.saveValues(values);
  await migrateStorage(storage, MIGRATIONS);
  return Object.fromEntries(await storage.loadValues(''));
}

it('starts empty storage at the current format', async () => {
  expect(await migrateValues({})).toEqual({ formatVersion: 3 });
});

it('runs only the migrations after the stored format', async () => {
  expect(await migrateValues({ formatVersion: 2 })).toEqual({ formatVersion: 3, third: true });
});

it('refuses data of a later release', async () => {
  await expect(migrateValues({ formatVersion: 4 })).rejects.toThrow(NewerFormatError);
});
