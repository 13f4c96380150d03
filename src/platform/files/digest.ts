import { File } from 'expo-file-system';

/** The SHA-256 of the file at a URL, in hex. */
export const digest = (url: string): Promise<string> => new File(url).digest('SHA-256');
