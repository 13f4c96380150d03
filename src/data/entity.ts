import type * as v from 'valibot';

export interface Entity<Fields extends v.ObjectEntries = v.ObjectEntries> {
  /** Each field is a column of the entity's table. */
  fields: Fields;
  /** The fields only make sense together, so a write stamps them all and the later record wins whole. */
  atomic?: boolean;
}

export type FieldsOf<E extends Entity> = { [Name in keyof E['fields']]: v.InferOutput<E['fields'][Name]> };
