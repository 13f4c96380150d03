import { device } from '../phone/device';
import { nodeConnection } from '../sqlite';

export async function openDatabaseAsync(name) {
  if (!device.databases.has(name)) device.databases.set(name, nodeConnection());
  const connection = device.databases.get(name);
  return { execAsync: async () => {}, getAllAsync: connection.execute, closeAsync: async () => {} };
}
