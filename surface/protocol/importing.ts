import * as v from 'valibot';
import { BookFactsSchema } from '@/domain/book';

export const RefusalSchema = v.picklist([
  'protected',
  'damaged',
  'unsupported',
  'fileTooLarge',
  'unpackedTooLarge',
  'tooManyEntries',
  'needsPassword',
  'wrongPassword',
]);
export type Refusal = v.InferOutput<typeof RefusalSchema>;

export const RefusedSchema = v.object({ refusal: RefusalSchema });

export const InspectionSchema = v.object({
  ...BookFactsSchema.entries,
  /** The SHA-256 of the file in hex, which is the book's id. */
  id: v.string(),
  /** A JPEG in base64, at most 600 pixels high. Null when the book has no cover. */
  cover: v.nullable(v.string()),
});
export type Inspection = v.InferOutput<typeof InspectionSchema>;

export const importCalls = {
  /** Reads a file without showing it. `url` is a blob URL on the web and a file URL on phones. */
  inspect: {
    input: v.object({ url: v.string(), fileName: v.string(), password: v.optional(v.string()) }),
    output: v.union([RefusedSchema, InspectionSchema]),
  },
  /** The SHA-256 of a file in hex. */
  hash: { input: v.object({ url: v.string() }), output: v.string() },
};
