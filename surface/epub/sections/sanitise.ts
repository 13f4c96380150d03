/**
 * Takes from a section whatever could run, load or navigate. An element is replaced and never removed, so that
 * CFIs still count right. The frame's policy forbids the same things a second time.
 */
import { FILE, LINK, localName, XHTML } from '../markup';
import { resolveLink } from '../paths';
import { anchorCss } from '../style/css-links';
import { PREFIXES, type Tag } from './tag';

const EMPTIED = new Set(
  'script style link meta base template iframe frame embed input select textarea portal fencedframe track set animate handler'.split(
    ' ',
  ),
);
const UNWRAPPED: Record<string, string> = {
  form: 'div',
  noscript: 'div',
  frameset: 'div',
  dialog: 'div',
  marquee: 'div',
  object: 'span',
  applet: 'span',
  button: 'span',
};
const DROPPED =
  /^(on.*|srcset|srcdoc|poster|data|action|formaction|ping|background|bgcolor|color|face|text|target|download|autofocus|autoplay|contenteditable|popover|is|base|manifest|loading|xmlns|data-(book|reader)-.*)$/;
const SAFE_NAME = /^[a-z_][\w.-]*$/i;
const SAFE_ATTRIBUTE = new RegExp(`^((${Object.keys(PREFIXES).join('|')}):)?[a-zA-Z_][\\w.-]*$`);
const PICTURE = /\.(jpe?g|png|gif|webp|avif|svg)$/i;

function replace(tag: Tag, name: string, keepContent: boolean): void {
  tag.localName = name;
  tag.namespace = XHTML;
  tag.attributes = new Map([...tag.attributes].filter(([key]) => key === 'id' || key === 'class'));
  if (keepContent) return;
  tag.firstChild = tag.lastChild = null;
  if (name !== 'img') tag.attributes.set('hidden', '');
}

function cleanAttributes(tag: Tag, base: string, anchorStyle: (css: string) => string): void {
  const isLink = tag.localName === 'a' || tag.localName === 'area';
  const kept = new Map<string, string>();
  for (const [key, value] of tag.attributes) {
    const name = localName(key);
    const isReference = name === 'href' || name === 'src';
    if (isReference && isLink) kept.set(LINK, value.trim()).set('href', '#');
    else if (isReference && !/^(#|data:(image|audio|video)\/)/i.test(value)) {
      const path = resolveLink(value, base)?.path;
      if (path) kept.set(FILE, path);
    } else if (SAFE_ATTRIBUTE.test(key) && !DROPPED.test(name))
      kept.set(key, name === 'style' ? anchorStyle(value) : value);
  }
  tag.attributes = kept;
}

export function sanitise(body: Tag, base: string): void {
  const styles = new Map<string, string>();
  function anchorStyle(css: string): string {
    if (!styles.has(css)) styles.set(css, anchorCss(css, base).css);
    return styles.get(css) ?? '';
  }

  for (const tag of body.all()) {
    const name = tag.localName.toLowerCase();
    const shown =
      name === 'object' || name === 'embed'
        ? (tag.getAttribute('data') ?? tag.getAttribute('src') ?? '')
        : '';
    if (PICTURE.test(shown)) {
      replace(tag, 'img', false);
      tag.attributes.set('src', shown);
    } else if (EMPTIED.has(name)) replace(tag, 'span', false);
    else if (Object.hasOwn(UNWRAPPED, name) || !SAFE_NAME.test(name))
      replace(tag, UNWRAPPED[name] ?? 'span', true);
    else if (name === 'audio' || name === 'video') tag.attributes.set('controls', '');
    if (tag.attributes.size > 0) cleanAttributes(tag, base, anchorStyle);
  }
  // It may have been a frameset.
  body.localName = 'body';
}
