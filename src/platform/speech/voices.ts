import { getAvailableVoicesAsync } from 'expo-speech';
import type { Voice } from './types';

export const installedVoices = (): Promise<Voice[]> => getAvailableVoicesAsync();
