import type { Element, ParentNode } from 'domhandler';
import { gutenbergIdOf } from '@/domain/same-book';
import type { Outline, SpineItem } from '../outline';
import { resolveLink } from '../paths';
import { localName } from '../markup';
import { asDirection, describeBook, type Description } from './metadata';
import { attribute, childrenOf, named, textOf, tokens } from './xml';
import type { Zip } from './zip';

const DOCUMENT_TYPE = /^(application\/xhtml\+xml|text\/html|image\/svg\+xml|text\/x-oeb1-document)$/;
const SHOWN_IMAGE_TYPE = /^image\/(jpe?g|png|gif|webp|avif|svg\+xml)$/;
const DOCUMENT_NAME = /\.(x?html?|svg)$/i;
export const IMAGE_NAME = /\.(jpe?g|png|gif|webp|avif|svg)$/i;

export interface ManifestItem {
  id: string;
  /** Null when the file is not in the zip. */
  path: string | null;
  type: string;
  properties: string[];
  fallback: string;
}

/** The package document: https://www.w3.org/TR/epub-33/#sec-package-doc */
export class Package {
  readonly manifest: ManifestItem[];
  private readonly byId: Map<string, ManifestItem>;
  private readonly metas: Element[];

  constructor(
    readonly document: ParentNode,
    readonly path: string,
    zip: Zip,
  ) {
    this.metas = named(document, 'meta');
    this.manifest = named(document, 'item').map((item) => {
      const href = attribute(item, 'href');
      // A # or ? in a file's name is often left unescaped.
      const paths = [href, href.replace(/[#?]/g, encodeURIComponent)].map((form) =>
        zip.find(resolveLink(form, path)?.path ?? ''),
      );
      return {
        id: attribute(item, 'id'),
        path: paths.find(Boolean) ?? null,
        type: attribute(item, 'media-type').toLowerCase(),
        properties: tokens(item, 'properties'),
        fallback: attribute(item, 'fallback'),
      };
    });
    this.byId = new Map(this.manifest.map((item) => [item.id, item]));
  }

  /** An item, and then each of its fallbacks. */
  chain(id: string): ManifestItem[] {
    const items = new Set<ManifestItem>();
    for (let item = this.byId.get(id); item && !items.has(item); item = this.byId.get(item.fallback))
      items.add(item);
    return [...items].filter((item) => item.path);
  }

  /** For each picture that browsers can't show, the fallback that they can. */
  imageFallbacks(): Map<string | null, ManifestItem | undefined> {
    const foreign = this.manifest.filter((item) => item.fallback && !SHOWN_IMAGE_TYPE.test(item.type));
    return new Map(
      foreign.map((item) => [item.path, this.chain(item.id).find(({ type }) => SHOWN_IMAGE_TYPE.test(type))]),
    );
  }

  describe(): Description {
    return describeBook(this.document);
  }

  layout(fixedByDisplayOptions: boolean): Omit<Outline, 'contents'> {
    const [spine] = named(this.document, 'spine');
    const stated = this.property('rendition:layout');
    const fixed = stated ? ['pre-paginated', 'roll'].includes(stated) : fixedByDisplayOptions;
    const listed = childrenOf(spine).flatMap((itemref, index) =>
      localName(itemref.name) === 'itemref'
        ? this.spineItem(attribute(itemref, 'idref'), index, fixed, itemref)
        : [],
    );
    const unlisted = () =>
      this.manifest
        .filter((item) => /html/.test(item.type) && !item.properties.includes('nav'))
        .flatMap((item, index) => this.spineItem(item.id, index, fixed));
    return {
      spine: childrenOf(spine).length > 0 ? listed : unlisted(),
      direction: asDirection(attribute(spine, 'page-progression-direction')),
      language: textOf(named(this.document, 'language')[0]) || null,
    };
  }

  declaredCover(): ManifestItem | undefined {
    const id = attribute(
      this.metas.find((meta) => attribute(meta, 'name') === 'cover'),
      'content',
    );
    const images = this.manifest.filter(
      ({ path, type }) => path && (type.startsWith('image/') || IMAGE_NAME.test(path)),
    );
    return (
      images.find((item) => item.properties.includes('cover-image')) ??
      images.find((item) => id && (item.id === id || item.path?.endsWith(`/${id}`) || item.path === id))
    );
  }

  /** Project Gutenberg makes a pattern in loud colours for each book that has no cover, and names it by its number. */
  isGeneratedCover(path: string): boolean {
    const [, hashPrefix, number] = /(?:^|\/)(\d{8,}_)?(\d+)-cover\.png$/.exec(path) ?? [];
    return hashPrefix !== undefined || Number(number) === gutenbergIdOf(this.identifiers());
  }

  /** The unique identifier first. */
  identifiers(): string[] {
    const unique = attribute(named(this.document, 'package')[0], 'unique-identifier');
    const all = named(this.document, 'identifier');
    return [...all.filter((element) => attribute(element, 'id') === unique), ...all].map(textOf);
  }

  private property(name: string): string {
    return textOf(
      this.metas.find((meta) => attribute(meta, 'property') === name && !attribute(meta, 'refines')),
    );
  }

  private spineItem(id: string, index: number, fixedBook: boolean, itemref?: Element): SpineItem[] {
    const chain = this.chain(id);
    const isImage = (item: ManifestItem) =>
      SHOWN_IMAGE_TYPE.test(item.type) && !DOCUMENT_TYPE.test(item.type);
    const usable = chain.filter(
      (item) => DOCUMENT_TYPE.test(item.type) || isImage(item) || DOCUMENT_NAME.test(item.path ?? ''),
    );
    const item =
      usable.find(({ properties }) => !properties.includes('scripted')) ??
      usable[0] ??
      chain.find(({ type }) => /xml/.test(type));
    if (!item?.path) return [];
    const properties = tokens(itemref, 'properties').map((property) => property.replace('rendition:', ''));
    // Where a setting is overridden twice, the first counts.
    const override = (setting: string) =>
      properties.find((property) => property.startsWith(`${setting}-`))?.slice(setting.length + 1);
    const fixed = override('layout') ? override('layout') === 'pre-paginated' : fixedBook;
    return [
      {
        path: item.path,
        kind: isImage(item) ? 'image' : 'document',
        step: 2 * (index + 1),
        linear: attribute(itemref, 'linear') !== 'no',
        fixed: fixed || item.type.startsWith('image/'),
        side: (['left', 'right', 'center'] as const).find((side) => side === override('page-spread')) ?? null,
        spreads: (override('spread') ?? this.property('rendition:spread')) !== 'none',
      },
    ];
  }
}
