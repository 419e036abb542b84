import { DocumentDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { createNativeSqlite } from './nativeSqlite';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem'),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(() => ({ delete: jest.fn() })),
}));

function createDriver() {
  const keychain = new MemoryKeyValueStore();
  return { keychain, driver: createNativeSqlite(keychain) };
}

function getLastEncryptionKey() {
  return jest.mocked(open).mock.lastCall?.[0].encryptionKey;
}

it('encrypts a new database with a raw 256-bit key', async () => {
  await createDriver().driver.openDatabase('first');

  expect(getLastEncryptionKey()).toMatch(/^x'[0-9a-f]{64}'$/);
});

it('reopens a database with the same key', async () => {
  const { driver } = createDriver();
  await driver.openDatabase('first');
  const firstKey = getLastEncryptionKey();

  await driver.openDatabase('first');

  expect(getLastEncryptionKey()).toBe(firstKey);
});

it('gives each database its own key', async () => {
  const { driver } = createDriver();
  await driver.openDatabase('first');
  const firstKey = getLastEncryptionKey();

  await driver.openDatabase('second');

  expect(getLastEncryptionKey()).not.toBe(firstKey);
});

it('generates no key for a database that already exists', async () => {
  const { driver, keychain } = createDriver();
  await mkdir(`${DocumentDirectoryPath}/databases`);
  await writeFile(`${DocumentDirectoryPath}/databases/first.sqlite`, 'encrypted');

  await expect(driver.openDatabase('first')).rejects.toThrow('Encryption key not found');
  expect(await keychain.getItem('database-key:first')).toBeNull();
});

it('deletes the key with its database', async () => {
  const { driver, keychain } = createDriver();
  await keychain.setItem('database-key:first', 'key');
  const connection = await driver.openDatabase('first');

  await connection.deleteDatabase();

  expect(await keychain.getItem('database-key:first')).toBeNull();
});

it('refuses a build that would ignore the key', async () => {
  jest.mocked(isSQLCipher).mockReturnValueOnce(false);

  await expect(createDriver().driver.openDatabase('first')).rejects.toThrow('without SQLCipher');
});
