/** The surface's bundles against iOS 16.4 and Android WebView 100. esbuild has already lowered their syntax. */
import { Linter } from 'eslint';
import compat from 'eslint-plugin-compat';
import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, it } from 'vitest';
import { HARMLESS } from './harmless-uses';
import { CSS_DATA, FEATURES, isMissing, OLDEST } from './missing-features';

/** The linter sees globals and static members. A method's owner is not known in a bundle, so methods go by name. */
const OWNERS =
  /^(Array|TypedArray|Uint8Array|ArrayBuffer|String|Object|Promise|Map|WeakMap|Set|Iterator|RegExp|Math|JSON|Intl|URL|Blob|Response|ReadableStream|AbortSignal|Window|Document|Node|Element|HTMLElement|Range|Selection|CSS|FontFaceSet|HTMLCanvasElement|CanvasRenderingContext2D)$/;
const MISSING_METHODS = [...Map.groupBy(FEATURES, ({ name }) => name)]
  .filter(([, all]) => all.every(({ missing }) => missing) && all.some(({ owner }) => OWNERS.test(owner)))
  .map(([name]) => name);

/** An unknown selector or at-rule drops a whole rule, and an unknown function or unit a declaration. */
const missingIn = (group) => Object.keys(group).filter((name) => isMissing(group[name]));
const MISSING_CSS = [
  ...missingIn(CSS_DATA.selectors).map((name) => `:${name}(`),
  ...missingIn(CSS_DATA['at-rules']).map((name) => `@${name}`),
  ...['color-mix(', 'light-dark(', 'oklch(', 'round(down', 'round(up', '0dvh', '0svh'],
];

function missingFrom(source) {
  const lint = new Linter().verify(source, {
    plugins: { compat },
    settings: {
      browsers: [`ios_saf ${OLDEST.safari_ios}`, `chrome ${OLDEST.webview_android}`],
      lintAllEsApis: true,
    },
    rules: { 'compat/compat': 'error' },
  });
  const called = new Set(source.match(/(?<=[^.]\.)[A-Za-z]\w+(?=\()/g));
  return [
    ...new Set(lint.map(({ message }) => message.replace(/(\(\))? is not supported.*/, ''))),
    ...MISSING_METHODS.filter((name) => called.has(name)),
    ...MISSING_CSS.filter((text) => source.includes(text)),
  ];
}

it('notices what those phones lack', () => {
  const source =
    'requestIdleCallback(() => list.toSorted(), Promise.withResolvers(), "p:has(img) {}", list.at(0))';
  expect(missingFrom(source)).toEqual(
    expect.arrayContaining(['requestIdleCallback', 'toSorted', 'withResolvers', ':has(']),
  );
  expect(missingFrom('list.at(0), list.findLast(Boolean)')).toEqual([]);
});

it.each(globSync('public/surface/*.js').map((path) => basename(path)))(
  '%s uses nothing that they lack, unless it is filled in or never reached',
  (name) => {
    const harmless = [...HARMLESS.everywhere, ...(HARMLESS[name] ?? [])];
    const missing = missingFrom(readFileSync(`public/surface/${name}`, 'utf8'));
    const unexplained = missing.filter((feature) => !harmless.includes(feature));
    expect(unexplained, 'Avoid it, or give its reason in harmless-uses.ts').toEqual([]);
  },
);
