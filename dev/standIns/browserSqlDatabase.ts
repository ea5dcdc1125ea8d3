import type { DeviceState, SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import { openSqlDatabase } from '@/services/device/sqlDatabase';
import type { SqlDatabase } from '@/services/SqlDatabase';

/** The phone's adapter on the web build of expo-sqlite, with the simulator's faults. */
export async function openBrowserSqlDatabase(device: SimulatedDevice): Promise<SqlDatabase> {
  const connection = await openSqlDatabase();

  function throwIfFault(fault: DeviceState['databaseFault']): void {
    if (device.getState().databaseFault === fault)
      throw new Error(`Simulated failure of database ${fault}`);
  }

  return {
    executeScript: connection.executeScript,
    async runStatement(sql, parameters) {
      throwIfFault('writes');
      return connection.runStatement(sql, parameters);
    },
    async queryRows(sql, parameters) {
      throwIfFault('reads');
      return connection.queryRows(sql, parameters);
    },
  };
}
