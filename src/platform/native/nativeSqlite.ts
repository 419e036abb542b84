import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { KeyValueStore } from '../keyValueStore';
import type { SqliteDriver } from '../sqlite';

const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;
const ENCRYPTION_KEY_BYTES = 32;

/** Returns a key in SQLCipher's raw form, which skips the slow key derivation at each launch. */
function generateEncryptionKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES));
  return `x'${Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('')}'`;
}

/** Encrypts each database with its own random key, which is kept in `secureStore`. */
export function createNativeSqlite(secureStore: KeyValueStore): SqliteDriver {
  return {
    async openDatabase(name) {
      if (!isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher: check "op-sqlite" in package.json');
      }
      const fileName = `${name}.sqlite`;
      const storageKey = `database-key:${name}`;
      let encryptionKey = await secureStore.getItem(storageKey);
      if (encryptionKey === null) {
        // A new key could overwrite the only one that decrypts unsent work.
        if (await exists(`${DATABASE_DIRECTORY}/${fileName}`)) {
          throw new Error(`Encryption key not found for an existing database: name=${name}`);
        }
        encryptionKey = generateEncryptionKey();
        await secureStore.setItem(storageKey, encryptionKey);
      }
      const database = open({ name: fileName, location: DATABASE_DIRECTORY, encryptionKey });
      return {
        executeQuery: async (sql, params) => (await database.executeRaw(sql, params)).rawRows,
        closeDatabase: () => database.closeAsync(),
        async deleteDatabase() {
          database.delete();
          await secureStore.removeItem(storageKey);
        },
      };
    },
  };
}
