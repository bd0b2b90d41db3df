import { openDatabaseSync } from 'expo-sqlite';
import { getKeyUpperBound, type KeyValueStorage } from './keyValueStorage';

interface Row {
  key: string;
  value: string;
}

// One statement is atomic, so concurrent writes need no transaction around them.
const APPLY_CHANGES = 'insert or replace into entry select value ->> 0, value ->> 1 from json_each(?)';

export function createKeyValueStorage(): KeyValueStorage {
  const database = openDatabaseSync('childcare.db');
  database.execSync(`
    pragma journal_mode = wal;
    create table if not exists entry (key text primary key, value text);
    create trigger if not exists remove_null_entry after insert on entry when new.value is null
    begin delete from entry where key = new.key; end;
  `);

  return {
    async get(key) {
      return (await database.getFirstAsync<Row>('select value from entry where key = ?', key))?.value;
    },
    async listEntries(keyPrefix) {
      const query = 'select key, value from entry where key between ? and ?';
      const rows = await database.getAllAsync<Row>(query, keyPrefix, getKeyUpperBound(keyPrefix));
      return rows.map(({ key, value }) => [key, value]);
    },
    async write(changes) {
      await database.runAsync(APPLY_CHANGES, JSON.stringify(changes));
    },
  };
}
