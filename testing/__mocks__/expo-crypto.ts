import type * as Real from 'expo-crypto';
import * as crypto from 'node:crypto';

export const randomUUID: typeof Real.randomUUID = () => crypto.randomUUID();
