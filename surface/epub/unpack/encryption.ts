import type { ParentNode } from 'domhandler';
import { sha1 } from 'hash-wasm';
import { RefusedError } from '../../refusal';
import { resolveLink } from '../paths';
import { attribute, named } from './xml';

const FONT_NAME = /\.(otf|ttf|ttc|woff2?)$/i;

/** The two ways of obfuscating a font: how many bytes are scrambled, and the key in hex. */
const OBFUSCATIONS: Record<string, { bytes: number; key(identifiers: string[]): Promise<string> }> = {
  'http://www.idpf.org/2008/embedding': {
    bytes: 1040,
    key: ([unique = '']) => sha1(unique.replace(/[ \t\r\n]/g, '')),
  },
  'http://ns.adobe.com/pdf/enc#RC': {
    bytes: 1024,
    key: async (identifiers) => /[\da-f]{32}/i.exec(identifiers.join(' ').replaceAll('-', ''))?.[0] ?? '00',
  },
};

/** Refuses a book whose content has a real cipher. Otherwise gives the way to undo a file's obfuscation, in place. */
export function readEncryption(
  document: ParentNode | undefined,
  find: (path: string) => string | null,
  identifiers: string[],
): (path: string, bytes: Uint8Array) => Promise<void> {
  const algorithms = new Map<string, string>();
  for (const data of named(document, 'encrypteddata')) {
    const path = find(resolveLink(attribute(named(data, 'cipherreference')[0], 'uri'), '')?.path ?? '');
    const algorithm = attribute(named(data, 'encryptionmethod')[0], 'algorithm');
    if (path && !OBFUSCATIONS[algorithm] && !FONT_NAME.test(path)) throw new RefusedError('protected');
    if (path) algorithms.set(path, algorithm);
  }

  return async (path, bytes) => {
    const obfuscation = OBFUSCATIONS[algorithms.get(path) ?? ''];
    if (!obfuscation) return;
    const key = ((await obfuscation.key(identifiers)).match(/../g) ?? []).map((hex) => parseInt(hex, 16));
    bytes.set(
      bytes.subarray(0, obfuscation.bytes).map((byte, index) => byte ^ (key[index % key.length] ?? 0)),
    );
  };
}
