import type { Entitlement } from '../domain/premium/entitlement';
import type { SqlConnection } from './SqlConnection';

export async function findEntitlement(
  connection: SqlConnection
): Promise<Entitlement | null> {
  const [entitlement] = await connection.getAllAsync<Entitlement>(
    'SELECT plan, checkedAt FROM Entitlement',
    []
  );
  return entitlement ?? null;
}

export async function saveEntitlement(
  connection: SqlConnection,
  { plan, checkedAt }: Entitlement
): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO Entitlement (id, plan, checkedAt) VALUES (1, ?, ?)',
    [plan, checkedAt]
  );
}
