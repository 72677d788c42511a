import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './SqlConnection';

export function openDeviceConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('weighmate.db');
}
