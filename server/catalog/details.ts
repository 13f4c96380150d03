/** Summaries are far larger than the catalogue, so they stay on the disk: an id, a tab and JSON on each line. */
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { createInterface } from 'node:readline';
import { DetailsSchema, type Details } from '@/domain/catalog/entry';
import * as v from 'valibot';

export const detailsPathFor = (catalogPath: string): string =>
  catalogPath.replace(/(\.json)?$/, '-details.txt');

export const formatDetails = (id: number, details: Details): string => `${id}\t${JSON.stringify(details)}\n`;

type Spans = Map<number, { start: number; end: number }>;

export class DetailsFile {
  private spans?: Promise<Spans>;

  constructor(private readonly path: string) {}

  async get(id: number): Promise<Details | null> {
    const span = (await (this.spans ??= this.scan())).get(id);
    return span ? v.parse(DetailsSchema, JSON.parse(await text(createReadStream(this.path, span)))) : null;
  }

  private async scan(): Promise<Spans> {
    const spans: Spans = new Map();
    let offset = 0;
    // Read as Latin-1, a line has as many characters as bytes.
    for await (const line of createInterface(createReadStream(this.path, 'latin1'))) {
      spans.set(parseInt(line), { start: offset + line.indexOf('\t') + 1, end: offset + line.length });
      offset += line.length + 1;
    }
    return spans;
  }
}
