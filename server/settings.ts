import envPaths from 'env-paths';
import { join, resolve } from 'node:path';
import * as v from 'valibot';

const MEGABYTE = 1024 * 1024;

const wholeNumberUpTo = (max: number) =>
  v.pipe(
    v.string(),
    v.digits('must be a whole number'),
    v.transform(Number),
    v.maxValue(max, `must be at most ${max}`),
  );
const orNone = v.transform((value: string) => (value === 'none' ? null : value));

const Environment = v.object({
  // A browser keeps its library for each address, so this port never changes by itself.
  PORT: v.optional(wholeNumberUpTo(65535), '7878'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  CLASSICS_DIR: v.optional(v.string()),
  CLASSICS_CACHE_MB: v.optional(wholeNumberUpTo(1e9), '2000'),
  CLASSICS_MIRROR: v.optional(
    v.pipe(v.string(), v.regex(/^(none$|https?:\/\/.)/, 'must be an http or https URL, or none'), orNone),
    'https://gutenberg.pglaf.org',
  ),
  CATALOG_SOURCE: v.optional(
    v.pipe(v.string(), orNone),
    'https://www.gutenberg.org/cache/epub/feeds/rdf-files.tar.zip',
  ),
});

export const HELP = `Usage: reading-focus-timer [--help]

Serves the Reading Focus Timer web app and its classics. Settings are environment variables:

  PORT               The port (7878). A browser keeps a separate library for each address.
  HOST               The address to listen on (127.0.0.1).
  CLASSICS_DIR       A folder of {id}.epub files, or an rsync copy of Project Gutenberg's EPUBs.
  CLASSICS_MIRROR    Where a missing classic is fetched from: a URL, or none.
  CLASSICS_CACHE_MB  How much room fetched classics may take (2000).
  CATALOG_SOURCE     Project Gutenberg's RDF archive: a URL, a path, or none.`;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  classicsDir: string;
  cacheBytes: number;
  mirror: string | null;
  catalogSource: string | null;
}

export function readSettings(): Settings {
  const result = v.safeParse(
    Environment,
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  );
  if (!result.success)
    throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
  const env = result.output;
  const dataDir = envPaths('reading-focus-timer', { suffix: '' }).data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    classicsDir: resolve(env.CLASSICS_DIR ?? join(dataDir, 'classics')),
    cacheBytes: env.CLASSICS_CACHE_MB * MEGABYTE,
    mirror: env.CLASSICS_MIRROR?.replace(/\/+$/, '') ?? null,
    catalogSource: env.CATALOG_SOURCE,
  };
}
