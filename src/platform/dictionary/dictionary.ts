import { File, Paths } from 'expo-file-system';
import type { Unxz } from '@/domain/dictionary/unpack';

/** A piece of the built-in dictionary. */
export const readPiece = (name: string): Promise<Uint8Array> =>
  new File(Paths.bundle, 'dictionary', name).bytes();

/** The decoder is WebAssembly, which Hermes lacks. */
export const unxz: Unxz = null;
