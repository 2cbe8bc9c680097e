import { openMemoryDatabase } from '../../../../test/support/openMemoryDatabase';
import { createSpotRepository } from '../../repositories/spotRepository';
import { createDatabaseProvider, NewerDatabaseError } from '../createDatabaseProvider';
import type { Database } from '../database';
import { MIGRATIONS } from '../migrations';

async function openVersion1Database() {
  const database = await openMemoryDatabase();
  await database.execAsync(`
    ${MIGRATIONS[0]}
    INSERT INTO spots VALUES ('spot-1', 'Valley', 46.59, 7.91, 'Europe/Zurich', 'By the church', 'user', NULL, 1, 2);
    INSERT INTO photos (id, filePath, thumbnailPath, title, kind, takenAtMs, utcOffsetMinutes, spotId, createdAtMs)
      VALUES ('photo-1', 'a.jpg', 'b.jpg', 'Falls', 'sunset', 3, 120, 'spot-1', 4);
    PRAGMA user_version = 1;`);
  return database;
}

function migrateDatabase(database: Database) {
  return createDatabaseProvider(async () => database)();
}

async function readVersion(database: Database) {
  const [row] = await database.getAllAsync('PRAGMA user_version', []);
  return row.user_version;
}

function readSchema(database: Database) {
  return database.getAllAsync('SELECT sql FROM sqlite_master ORDER BY name', []);
}

describe('createDatabaseProvider', () => {
  it('applies every migration to an empty database', async () => {
    const database = await migrateDatabase(await openMemoryDatabase());

    expect(await readVersion(database)).toBe(MIGRATIONS.length);
  });

  it('keeps a spot of version 1 and gives it a flat horizon', async () => {
    const repository = createSpotRepository(createDatabaseProvider(openVersion1Database));

    expect(await repository.listSpots()).toEqual([
      {
        id: 'spot-1',
        name: 'Valley',
        latitude: 46.59,
        longitude: 7.91,
        timeZone: 'Europe/Zurich',
        note: 'By the church',
        source: 'user',
        famousId: null,
        eastRidgeDeg: null,
        westRidgeDeg: null,
        createdAtMs: 1,
        updatedAtMs: 2,
      },
    ]);
  });

  it('keeps the link from a photo of version 1 to its spot', async () => {
    const database = await migrateDatabase(await openVersion1Database());

    expect(await database.getAllAsync('SELECT id, spotId FROM photos', [])).toEqual([
      { id: 'photo-1', spotId: 'spot-1' },
    ]);
  });

  it('gives an upgraded database the schema of a new one', async () => {
    const upgradedDatabase = await migrateDatabase(await openVersion1Database());
    const newDatabase = await migrateDatabase(await openMemoryDatabase());

    expect(await readSchema(upgradedDatabase)).toEqual(await readSchema(newDatabase));
  });

  it('does not apply a migration twice', async () => {
    const database = await migrateDatabase(await openVersion1Database());

    await expect(migrateDatabase(database)).resolves.toBe(database);
  });

  it('rolls back a migration whose second statement fails', async () => {
    const database = await openVersion1Database();
    await database.execAsync('ALTER TABLE spots ADD COLUMN westRidgeDeg REAL');
    const expectedSchema = await readSchema(database);

    await expect(migrateDatabase(database)).rejects.toThrow('duplicate column name');

    expect(await readSchema(database)).toEqual(expectedSchema);
    expect(await readVersion(database)).toBe(1);
  });

  it('leaves a database of a newer version untouched', async () => {
    const database = await openMemoryDatabase();
    await database.execAsync('PRAGMA user_version = 999');

    await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);

    expect(await readSchema(database)).toEqual([]);
    expect(await readVersion(database)).toBe(999);
  });

  it('shares one connection between concurrent callers', async () => {
    const getDatabase = createDatabaseProvider(openMemoryDatabase);

    const [firstConnection, secondConnection] = await Promise.all([getDatabase(), getDatabase()]);

    expect(firstConnection).toBe(secondConnection);
  });

  it('opens the database again after a failure', async () => {
    const getDatabase = createDatabaseProvider(
      jest.fn(openMemoryDatabase).mockRejectedValueOnce(new Error('locked')),
    );
    await expect(getDatabase()).rejects.toThrow('locked');

    expect(await readVersion(await getDatabase())).toBe(MIGRATIONS.length);
  });
});
