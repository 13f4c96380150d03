/**
 * Jest's context with only what Hermes has. Node's own `Blob`, `Response`, streams and the like would hide what a
 * phone lacks. `globals.ts` then adds what React Native and Expo do.
 */
const { runInContext, runInNewContext } = require('node:vm');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const LANGUAGE = runInNewContext('Object.getOwnPropertyNames(globalThis)');
const FROM_HERMES = ['TextEncoder', 'TextDecoder', 'atob', 'btoa'];
const FROM_REACT_NATIVE =
  'global process performance queueMicrotask setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate'.split(
    ' ',
  );

function removeWhatHermesLacks() {
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics']) delete globalThis[name];
  delete Array.prototype.toSorted;
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'].includes(name))
      delete Intl[name];
}

module.exports = class PhoneEnvironment extends NativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    const kept = new Set([...LANGUAGE, ...FROM_HERMES, ...FROM_REACT_NATIVE]);
    for (const name of Object.getOwnPropertyNames(this.global)) if (!kept.has(name)) delete this.global[name];
    runInContext(`(${removeWhatHermesLacks})()`, this.context);
  }
};
