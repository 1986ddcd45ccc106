import { createDatabase } from '../../../src/Core/Database/createDatabase';
import { MIGRATIONS } from '../../../src/Core/Database/migrations';
import {
  findSetting,
  saveSetting,
} from '../../../src/Core/Database/settingRepository';
import { createTestHardware } from '../../support/createTestHardware';

const KEY_HEX = 'ab'.repeat(32);

const createService = () => createTestHardware().startProcess().database;

const openDatabase = async (service = createService()) => {
  const database = createDatabase(service);
  await database.open(KEY_HEX);
  return database;
};

const createAtVersion = async (service, version) => {
  const connection = await service.open(KEY_HEX);
  for (const statement of MIGRATIONS.slice(0, version).flat()) {
    await connection.execute(statement);
  }
  await saveSetting(connection, 'sample', 'kept');
  await connection.execute(`PRAGMA user_version = ${version}`);
  await connection.close();
};

describe('database', () => {
  it.each(MIGRATIONS.map((_, index) => index + 1))(
    'migrates version %i to the latest and keeps its rows',
    async version => {
      const service = createService();
      await createAtVersion(service, version);
      const database = await openDatabase(service);
      expect(await database.execute('PRAGMA user_version')).toEqual([
        { user_version: MIGRATIONS.length },
      ]);
      expect(await findSetting(database, 'sample')).toBe('kept');
    },
  );

  it('refuses to open a version newer than it knows', async () => {
    const service = createService();
    await createAtVersion(service, MIGRATIONS.length + 1);
    await expect(openDatabase(service)).rejects.toThrow('is newer than');
  });

  it('rolls back every write of a transaction that throws', async () => {
    const database = await openDatabase();
    const result = database.transaction(async executor => {
      await saveSetting(executor, 'sample', 1);
      throw new Error('Expected failure');
    });
    await expect(result).rejects.toThrow('Expected failure');
    expect(await findSetting(database, 'sample')).toBeNull();
  });

  it('notifies listeners once after a commit', async () => {
    const database = await openDatabase();
    const listener = jest.fn();
    database.addListener(listener);
    await database.transaction(executor => saveSetting(executor, 'sample', 1));
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
