import type * as Real from 'expo-sqlite';
import { connect, rowsOf } from '../phone/database';
import type { StandIn } from '../phone/stand-in';

export const openDatabaseAsync: StandIn<typeof Real.openDatabaseAsync> = async (name) => {
  const connection = connect(name);
  return {
    execAsync: async (sql) => connection.database.exec(sql),
    getAllAsync: async (sql, parameters) => rowsOf(connection.database, sql, parameters),
    closeAsync: async () => {},
  };
};
