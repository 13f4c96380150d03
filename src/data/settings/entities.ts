import * as v from 'valibot';
import type { Entity } from '../entity';

export const settingEntities = {
  /** A value in JSON, under its name as id. It has no record until it is changed, so a default never syncs. */
  setting: { fields: { value: v.string() } },
} satisfies Record<string, Entity>;
