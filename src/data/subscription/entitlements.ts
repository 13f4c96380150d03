import { decode } from '../codec';
import { query } from '../query';

export const getSyncedEntitlements = query(['entitlement'], async (db) => {
  return (await db.selectFrom('entitlement').selectAll().where('deleted', '=', 0).execute()).map((row) =>
    decode('entitlement', row),
  );
});
