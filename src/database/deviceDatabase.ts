import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from './Database';

export function createDeviceDatabase(): Database {
  return createDatabase(() => openDatabaseAsync('weighmate.db'));
}
