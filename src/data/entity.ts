import type * as v from 'valibot';

export interface Entity<Fields extends v.ObjectEntries = v.ObjectEntries> {
  /**
   * Each field is a column of the entity's table. One that is added after a release is `v.optional` with a default,
   * which records from before it are given.
   */
  fields: Fields;
  /** The fields only make sense together, so a write stamps them all and the later record wins whole. */
  atomic?: boolean;
}

export type FieldsOf<E extends Entity> = { [Name in keyof E['fields']]: v.InferOutput<E['fields'][Name]> };
/** The same, where a field with a default may be left out. */
export type InputOf<E extends Entity> = v.InferInput<v.ObjectSchema<E['fields'], undefined>>;
