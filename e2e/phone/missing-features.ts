/** What the oldest phones' WebViews lack, from MDN's compatibility data. */
import { createRequire } from 'node:module';

const data = createRequire(import.meta.url)('@mdn/browser-compat-data');

export const OLDEST = { safari_ios: '16.4', webview_android: '100' };

const isAfter = (version, oldest) =>
  version.replace('≤', '').localeCompare(oldest, 'en', { numeric: true }) > 0;

/** Whether one of the two lacks the feature that this node of the data describes. A prefixed form does not count. */
export const isMissing = (feature) =>
  Object.entries(OLDEST).some(([browser, oldest]) => {
    const statements = [feature?.__compat?.support[browser] ?? { version_added: oldest }].flat();
    return !statements.some(
      ({ version_added: added, prefix, alternative_name: otherName, flags }) =>
        added &&
        added !== 'preview' &&
        !prefix &&
        !otherName &&
        !flags &&
        (added === true || !isAfter(added, oldest)),
    );
  });

const membersOf = (node) => Object.entries(node).filter(([name]) => name !== '__compat');

/** Each as `{ owner, name, missing }`. A global has no owner. */
export const FEATURES = [
  ...membersOf({ ...data.api, ...data.javascript.builtins }).flatMap(([owner, node]) => [
    { owner: null, name: owner, missing: isMissing(node) },
    ...membersOf(node)
      .map(([name, member]) => ({ owner, name: name.replace(/_static$/, ''), missing: isMissing(member) }))
      // The others are constructors and notes on behaviour.
      .filter(({ name }) => name !== owner && !name.includes('_')),
  ]),
];

export const CSS_DATA = data.css;

function remove(features) {
  const removeFrom = (object, name) => {
    if (Object(object) === object) delete object[name.startsWith('@@') ? Symbol[name.slice(2)] : name];
  };
  const TypedArray = Object.getPrototypeOf(Int8Array);
  // Members go first, since they are found through the globals.
  for (const [owner, name] of features.sort(([a], [b]) => !a - !b)) {
    const isGlobal = [null, 'Window', 'WorkerGlobalScope'].includes(owner);
    const object = isGlobal ? globalThis : owner === 'TypedArray' ? TypedArray : globalThis[owner];
    removeFrom(object, name);
    removeFrom(object?.prototype, name);
  }
}

/** A script that takes all of it away from the page or worker that runs it. */
export const REMOVE_MISSING = `(${remove})(${JSON.stringify(
  FEATURES.filter(({ missing }) => missing).map(({ owner, name }) => [owner, name]),
)});`;
