import * as v from 'valibot';
import { QuoteSchema } from '@/domain/anchor';
import { BookFactsSchema, BookFormatSchema } from '@/domain/book';
import { PassageSchema } from './passage';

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

const OtherFormatSchema = v.picklist(['MOBI', 'AZW3', 'FB2', 'CBZ']);
/** A format that the library does not hold, and that can be converted to EPUB. */
export type OtherFormat = v.InferOutput<typeof OtherFormatSchema>;

export const InspectionSchema = v.object({
  ...BookFactsSchema.entries,
  /** The SHA-256 of the file in hex, which is the edition's id. */
  id: v.string(),
  /** A JPEG in base64, at most 600 pixels high. Null when the book has no cover. */
  cover: v.nullable(v.string()),
});
export type Inspection = v.InferOutput<typeof InspectionSchema>;

/** A file of the library. */
export const SourceSchema = v.object({
  editionId: v.string(),
  format: BookFormatSchema,
  url: v.string(),
  password: v.optional(v.string()),
  sectionLengths: v.array(v.number()),
});
export type Source = v.InferOutput<typeof SourceSchema>;

export const importCalls = {
  /**
   * Finds quotes in a file without showing it. `progression` is where each is expected, from 0 to 1. For one that is not
   * found, the passage is the one at its progression.
   */
  locate: {
    input: v.object({
      source: SourceSchema,
      quotes: v.array(v.object({ ...QuoteSchema.entries, progression: v.number() })),
    }),
    output: v.union([RefusedSchema, v.array(v.object({ found: v.boolean(), passage: PassageSchema }))]),
  },
  /** Reads a file without showing it. `url` is a blob URL on the web and a file URL on phones. */
  inspect: {
    input: v.object({ url: v.string(), fileName: v.string(), password: v.optional(v.string()) }),
    output: v.union([
      v.object({ ...RefusedSchema.entries, otherFormat: v.optional(OtherFormatSchema) }),
      InspectionSchema,
    ]),
  },
  /** Makes an EPUB, which `readConverted` then gives. `sourceId` is the SHA-256 of the file that it was made from. */
  convert: {
    input: v.object({ url: v.string() }),
    output: v.union([RefusedSchema, v.object({ sourceId: v.string(), bytes: v.number() })]),
  },
  /** A piece of the last conversion in base64, since a book is too much for one message over a WebView's bridge. */
  readConverted: { input: v.object({ start: v.number(), end: v.number() }), output: v.string() },
  /** Makes a cover of a picture, as a JPEG in base64. Null for a file that is no picture. */
  cover: {
    input: v.object({ url: v.string() }),
    output: v.nullable(v.object({ cover: v.string(), coverColor: v.string() })),
  },
  /** The SHA-256 of a file in hex. */
  hash: { input: v.object({ url: v.string() }), output: v.string() },
};
