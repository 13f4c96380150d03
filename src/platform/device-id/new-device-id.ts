import { newId } from '../ids';

/** Twelve random hex digits: short, since every stamp carries them. */
export const newDeviceId = (): string => newId().slice(-12);
