/** What a section says about itself, before it is sanitised. */
import { resolveLink } from '../paths';
import type { Section } from '../section';
import type { Parsed } from './parse';
import { textOf, type Tag } from './tag';

const lowered = (tag: Tag, attribute: string): string => tag.getAttribute(attribute)?.toLowerCase() ?? '';

const metaContent = (tags: Tag[], name: string): string[] =>
  tags.flatMap((tag) =>
    tag.localName === 'meta' && lowered(tag, 'name') === name ? (tag.getAttribute('content') ?? '') : [],
  );

function findStyles(tags: Tag[], instructions: string[], base: string): Section['styles'] {
  const linked = (href: string | null | undefined) => {
    const path = href && resolveLink(href, base)?.path;
    return path ? [{ path }] : [];
  };
  function stylesOf(tag: Tag): Section['styles'] {
    if (/^\s*(print|speech|amzn)/.test(lowered(tag, 'media'))) return [];
    if (tag.localName === 'style') return [{ css: textOf(tag) }];
    const kinds = lowered(tag, 'rel').split(/\s+/);
    return kinds.includes('stylesheet') && !kinds.includes('alternate')
      ? linked(tag.getAttribute('href'))
      : [];
  }
  return [
    ...instructions.flatMap((text) => linked(/href=["']([^"']+)/.exec(text)?.[1])),
    ...tags.filter(({ localName }) => localName === 'link' || localName === 'style').flatMap(stylesOf),
  ];
}

/** The size that a drawing's attributes give. NaN where they give none in pixels. */
export function statedSize(svg: Tag | undefined): { width: number; height: number } {
  const pixels = (name: string) => Number(svg?.getAttribute(name)?.replace('px', ''));
  return { width: pixels('width'), height: pixels('height') };
}

function findViewport(tags: Tag[]): Section['viewport'] {
  const [stated = ''] = metaContent(tags, 'viewport');
  if (stated.includes('device-width') && stated.includes('device-height')) return 'device';
  const dimension = (name: string) =>
    Number(new RegExp(`(?<![\\w-])${name}\\s*[=:]\\s*([\\d.]+)`).exec(stated)?.[1]);
  const svg = tags.find(({ localName }) => localName === 'svg');
  const [, , boxWidth = NaN, boxHeight = NaN] = (svg?.getAttribute('viewBox') ?? '')
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const sizes = [
    { width: dimension('width'), height: dimension('height') },
    { width: boxWidth, height: boxHeight },
    statedSize(svg),
  ];
  return sizes.find(({ width, height }) => width > 0 && height > 0) ?? null;
}

type Head = Pick<Section, 'bodyStep' | 'fromGutenberg' | 'rootAttributes' | 'styles' | 'viewport'>;

export function readHead({ root, body, stylesheets }: Parsed, base: string): Head & { title: string } {
  const tags = root.all();
  const styles = findStyles(tags, stylesheets, base);
  return {
    title: textOf(tags.find(({ localName }) => localName === 'title')),
    bodyStep: body ? 2 * (root.children.indexOf(body) + 1) : 2,
    fromGutenberg:
      styles.some((style) => 'path' in style && style.path.endsWith('pgepub.css')) ||
      metaContent(tags, 'generator').some((name) => name.includes('Project Gutenberg')),
    rootAttributes: Object.entries({
      lang: root.getAttribute('lang') ?? root.getAttribute('xml:lang'),
      dir: root.getAttribute('dir'),
      class: body && root.getAttribute('class'),
    }).filter((entry): entry is [string, string] => Boolean(entry[1])),
    styles: body ? [...styles, { css: `html { ${root.getAttribute('style') ?? ''} }` }] : styles,
    viewport: findViewport(tags),
  };
}
