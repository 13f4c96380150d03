/** Finds the drawings that are figures or ruled tables, and the text that belongs to them. */
import { areaOf, around, gapAcross, gapDown, heightOf, isNear, liesIn, widthOf, type Box } from './box';
import { monoShare, textOf, wordCount } from './lines';
import type { Phrase } from './phrases';
import { rounded, shareOf } from './tally';
import type { Drawing, Setting, Tag } from './types';

export interface Figure extends Box {
  phrases: Phrase[];
  tag?: Tag;
}

/** "Figure 2.1:" or "Table 3 Results", but not "Figure 2.1 shows". */
export const CAPTION =
  /^(Fig(ure|ura|URE)?|FIG(URE)?|Tab(le|elle|leau|la)?|TABLE|Abb(ildung)?|Listing|Plate|図|表)\.? ?[\dIVX]+([.-]\d+)*([.:—–](?!\d)| [\p{Lu}\p{Lo}—–-]|$)/u;

const CLUSTER_REACH = 0.6;
const CONNECTOR_REACH = 2.5;
const LABEL_REACH = 1.3;
const LONG_PHRASE_GLYPHS = 30;
const PICTURE_ROLES = new Set(['Figure', 'Table', 'Formula']);
/** The lines of room on a scanned page that must hold a picture, since a text has no use for them. */
const SCAN_GAP_LINES = 4;

const isImage = ({ kind }: Drawing): boolean => kind === 'image' || kind === 'stencil';
const isLong = ({ glyphs }: Phrase): boolean => glyphs.length >= LONG_PHRASE_GLYPHS;

/** Whether it only lies behind or around text: a page's ground, a box around a note or code, a marker's stroke. */
function isBackdrop(drawing: Drawing, phrases: Phrase[], page: Box, { size }: Setting): boolean {
  if (drawing.kind === 'rule' || widthOf(drawing) < size) return false;
  const inside = phrases.filter((phrase) => liesIn(phrase, drawing));
  const long = inside.filter(isLong).length;
  if (isImage(drawing))
    return long >= 5 && (areaOf(drawing) > 0.7 * areaOf(page) || long > inside.length / 2);
  if (areaOf(drawing) > 0.8 * areaOf(page)) return inside.length > 0;
  if (drawing.kind === 'panel' && heightOf(drawing) < 2.2 * size)
    return phrases.some((phrase) => isNear(phrase, drawing, -1));
  const isCode =
    inside.length > 0 &&
    widthOf(drawing) > 15 * size &&
    shareOf(inside, (each) => monoShare(each) > 0.8) > 0.8;
  return isCode || (long >= 2 && long >= inside.length / 3);
}

function clusters(drawings: Drawing[], reach: number): (Box & { drawings: Drawing[] })[] {
  let found: ReturnType<typeof clusters> = [];
  for (const drawing of drawings) {
    let cluster = { ...around([drawing]), drawings: [drawing] };
    for (let near; (near = found.findLast((other) => isNear(other, cluster, reach)));) {
      const [large, small] =
        near.drawings.length > cluster.drawings.length ? [near, cluster] : [cluster, near];
      for (const each of small.drawings) large.drawings.push(each);
      found = found.filter((other) => other !== near);
      cluster = { ...around([near, cluster]), drawings: large.drawings };
    }
    found.push(cluster);
  }
  return found;
}

function isFigure(cluster: Box & { drawings: Drawing[] }, phrases: Phrase[], { size }: Setting): boolean {
  const { drawings } = cluster;
  if (drawings.some(isImage)) return Math.min(widthOf(cluster), heightOf(cluster)) > size / 2;
  const inside = phrases.filter((phrase) => isNear(phrase, cluster, -1));
  const solid = drawings.filter(({ kind }) => kind !== 'rule');
  if (solid.length === 0) {
    const places = (some: Drawing[], side: 'left' | 'top') =>
      new Set(some.map((rule) => rounded(rule[side], size))).size;
    const upright = places(
      drawings.filter((rule) => heightOf(rule) > widthOf(rule)),
      'left',
    );
    const level = places(
      drawings.filter((rule) => heightOf(rule) <= widthOf(rule)),
      'top',
    );
    return upright + level >= 5 && upright > 0 && level > 1 && (upright > 2 || !inside.some(isLong));
  }
  if (heightOf(cluster) < 1.6 * size)
    return inside.length === 0 && solid.length > 3 && widthOf(cluster) > 2 * size;
  return widthOf(cluster) > 0.8 * size && (inside.length === 0 || drawings.length > 1);
}

/** Whether a phrase near a figure is one of its labels, and not a caption, a heading or a line of the text. */
function isLabel(phrase: Phrase, rest: Set<Phrase>, { size, font }: Setting): boolean {
  const row = [...rest].filter(
    (other) => Math.abs(other.baseline - phrase.baseline) < size / 2 && isNear(other, phrase, 1.5 * size),
  );
  if (row.some(({ glyphs }) => CAPTION.test(textOf(glyphs))) || phrase.size > 1.15 * size) return false;
  const inMainType =
    Math.abs(phrase.size - size) < size / 20 && phrase.glyphs.some((glyph) => glyph.font.name === font?.name);
  const underText = [...rest].some(
    (other) =>
      isLong(other) &&
      wordCount(other) > 4 &&
      Math.abs(other.size - phrase.size) < 0.2 &&
      isNear(other, phrase, size / 2),
  );
  return (
    !underText &&
    wordCount(phrase) <= (inMainType ? 2 : 5) &&
    !(inMainType && /[.:]$/.test(textOf(phrase.glyphs)))
  );
}

function taggedFigures(phrases: Phrase[], drawings: Drawing[]): Figure[] {
  const parts = new Map<Tag, Box[]>();
  const add = (tag: Drawing['tag'], box: Box) =>
    typeof tag === 'object' &&
    PICTURE_ROLES.has(tag.role) &&
    parts.set(tag, [...(parts.get(tag) ?? []), box]);
  for (const drawing of drawings.slice(0, 2000)) add(drawing.tag, drawing);
  for (const phrase of phrases)
    if (phrase.glyphs.every(({ tag }) => tag === phrase.glyphs[0]?.tag)) add(phrase.glyphs[0]?.tag, phrase);
  // A formula within a line is left to the line.
  return [...parts].flatMap(([tag, boxes]) =>
    tag.role === 'Formula' ? [] : { ...around(boxes), phrases: [], tag },
  );
}

/** Whatever stands between a caption and the text above it is one figure, if any of it is drawn. */
function overCaptions(phrases: Phrase[], drawings: Drawing[], { size, font }: Setting): Figure[] {
  const isCaption = ({ glyphs }: Phrase) => CAPTION.test(textOf(glyphs));
  const isText = (phrase: Phrase) =>
    isCaption(phrase) ||
    phrase.size > 1.15 * size ||
    (phrase.size > 0.8 * size &&
      wordCount(phrase) > 3 &&
      phrase.glyphs.some((glyph) => glyph.font.name === font?.name));
  return phrases.filter(isCaption).flatMap((caption) => {
    const isOver = (box: Box) => box.bottom <= caption.top + 1 && gapAcross(box, caption) < size;
    const text = phrases.filter((phrase) => isOver(phrase) && isText(phrase));
    const [last] = text.sort((a, b) => b.bottom - a.bottom);
    // The text's last line may be a short one.
    const ceiling = last ? last.bottom + 0.6 * size : -Infinity;
    const drawn = drawings.filter((drawing) => isOver(drawing) && drawing.top > ceiling);
    const { top } = around(drawn);
    const labels = phrases.filter((phrase) => isOver(phrase) && phrase.top > top);
    const isDrawn = drawn.some(({ kind }) => kind !== 'rule') && !/^T/.test(textOf(caption.glyphs));
    return isDrawn ? { ...around([...drawn, ...labels]), phrases: [] } : [];
  });
}

/** A scan with recognised text is one image, so its pictures are found as the room that the text leaves. */
function gapsInScan(phrases: Phrase[], { leading }: Setting): Figure[] {
  const text = around(phrases);
  const sorted = [...phrases].sort((a, b) => a.top - b.top);
  return sorted.slice(1).flatMap((below, index) => {
    const above = around(sorted.slice(0, index + 1));
    return gapDown(above, below) > SCAN_GAP_LINES * leading
      ? { ...text, top: above.bottom + leading / 2, bottom: below.top - leading / 2, phrases: [] }
      : [];
  });
}

export function findFigures(
  phrases: Phrase[],
  drawings: Drawing[],
  page: Box,
  setting: Setting,
): { figures: Figure[]; rest: Phrase[] } {
  const { size } = setting;
  const backdrops = new Set(drawings.filter((drawing) => isBackdrop(drawing, phrases, page, setting)));
  const shown = drawings.filter((drawing) => !backdrops.has(drawing));
  const scanned = [...backdrops].some((drawing) => isImage(drawing) && areaOf(drawing) > 0.7 * areaOf(page));
  const figures: Figure[] = [];
  const add = (figure: Figure) => {
    for (let at; (at = figures.findIndex((other) => isNear(other, figure, 0))) >= 0;) {
      const [other] = figures.splice(at, 1) as [Figure];
      Object.assign(figure, around([figure, other]), { tag: figure.tag ?? other.tag });
      figure.phrases.push(...other.phrases);
    }
    figures.push(figure);
  };
  taggedFigures(phrases, shown).forEach(add);
  if (scanned) gapsInScan(phrases, setting).forEach(add);
  const drawn = clusters(shown, CLUSTER_REACH * size);
  for (const cluster of drawn)
    if (isFigure(cluster, phrases, setting)) add({ ...around([cluster]), phrases: [] });

  overCaptions(phrases, shown, setting).forEach(add);
  // The arrows or branches of a diagram may be no more than short strokes between its words.
  const strokes = drawn
    .filter(
      (cluster) =>
        !figures.some((figure) => isNear(figure, cluster, 0)) &&
        !phrases.some((phrase) => wordCount(phrase) > 2 && isNear(phrase, cluster, size / 2)),
    )
    .flatMap((cluster) => cluster.drawings.filter(({ kind }) => kind === 'shape'));
  for (const cluster of clusters(strokes, CONNECTOR_REACH * size))
    if (
      cluster.drawings.length > 1 &&
      heightOf(cluster) > 2 * size &&
      !phrases.some((phrase) => isLong(phrase) && isNear(phrase, cluster, 0))
    )
      add({ ...around([cluster]), phrases: [] });

  const rest = new Set(phrases);
  const loose = new Set<Box>(drawn.filter((cluster) => widthOf(cluster) < 12 * size));
  for (let grew = figures.length > 0; grew;) {
    grew = false;
    for (const part of [...rest, ...loose]) {
      const phrase = 'glyphs' in part ? (part as Phrase) : null;
      const figure =
        figures.find((each) => liesIn(part, each)) ??
        figures.find(
          (each) => isNear(part, each, LABEL_REACH * size) && (!phrase || isLabel(phrase, rest, setting)),
        );
      if (!figure) continue;
      figures.splice(figures.indexOf(figure), 1);
      add({
        ...figure,
        ...around([figure, part]),
        phrases: [...figure.phrases, ...(phrase ? [phrase] : [])],
      });
      grew = phrase ? rest.delete(phrase) : loose.delete(part);
    }
  }
  return { figures, rest: [...rest] };
}
