import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { formatCatalog, parseCatalog, type CatalogStatus } from '@/domain/catalog/entry';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { reasonOf } from '../reason';
import { buildCatalog } from './build';
import { DetailsFile, detailsPathFor } from './details';

interface Edition {
  json: Buffer;
  ids: Set<number>;
  version: string;
  details?: DetailsFile;
}

function editionOf(json: Buffer): Edition {
  const ids = new Set<number>();
  for (const batch of parseCatalog(json.toString())) for (const { id } of batch) ids.add(id);
  return { json, ids, version: createHash('sha256').update(json).digest('hex').slice(0, 16) };
}

async function readEdition(path: string): Promise<Edition> {
  const details = detailsPathFor(path);
  return {
    ...editionOf(await readFile(path)),
    details: existsSync(details) ? new DetailsFile(details) : undefined,
  };
}

/** The catalogue that is being served: the starter list until the whole one is there. */
export class ServedCatalog {
  edition = editionOf(Buffer.from(formatCatalog(STARTER_CATALOG)));
  private building = false;

  get status(): CatalogStatus {
    return { version: this.edition.version, building: this.building };
  }

  /**
   * Loads the first of these files that is sound and has its details. With none, it builds the last one in the
   * background, and meanwhile serves the first that is sound.
   */
  async load(paths: string[], source: string | null): Promise<void> {
    const sound: Edition[] = [];
    for (const path of paths.filter((candidate) => existsSync(candidate))) {
      try {
        const edition = await readEdition(path);
        if (edition.details) return void (this.edition = edition);
        sound.push(edition);
      } catch (error) {
        console.error(`The catalogue ${path} is damaged: ${reasonOf(error)}`);
      }
    }
    this.edition = sound[0] ?? this.edition;
    if (source) void this.build(source, paths.at(-1) ?? '');
  }

  private async build(source: string, path: string): Promise<void> {
    this.building = true;
    try {
      const count = await buildCatalog(source, path, () => {});
      this.edition = await readEdition(path);
      console.log(`The catalogue has ${count} classics.`);
    } catch (error) {
      console.error(
        `The catalogue could not be built, so Browse has ${this.edition.ids.size} books: ${reasonOf(error)}`,
      );
    }
    this.building = false;
  }
}
