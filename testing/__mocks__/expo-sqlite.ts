import type * as Real from 'expo-sqlite';
import { Platform } from 'react-native';
import { connect, rowsOf } from '../phone/database';
import type { StandIn } from '../phone/stand-in';

/** iOS binds a text as a C string. Android binds a whole number as an integer, where Node and iOS bind a float. */
function bound(value: unknown): unknown {
  if (Platform.OS === 'ios') return typeof value === 'string' ? value.split('\0')[0] : value;
  return Number.isSafeInteger(value) ? BigInt(value as number) : value;
}

export const openDatabaseAsync: StandIn<typeof Real.openDatabaseAsync> = async (name) => {
  const connection = connect(name);
  return {
    execAsync: async (sql) => connection.database.exec(sql),
    getAllAsync: async (sql, parameters) =>
      rowsOf(connection.database, sql, [parameters ?? []].flat().map(bound)),
    closeAsync: async () => {},
  };
};
