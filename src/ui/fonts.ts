import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { NotoSansGeorgian_400Regular } from '@expo-google-fonts/noto-sans-georgian/400Regular';
import { NotoSansGeorgian_600SemiBold } from '@expo-google-fonts/noto-sans-georgian/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Face } from './tokens';

const GEORGIAN = /[\u10a0-\u10ff]/;

/** Android first copies them into the cache, which fails on full storage. The system's typeface then stands in. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    'app-serif': Literata_400Regular,
    'app-serifItalic': Literata_400Regular_Italic,
    'app-serifBold': Literata_600SemiBold,
    'app-sans': SourceSans3_400Regular,
    'app-sansBold': SourceSans3_600SemiBold,
    'app-georgian': NotoSansGeorgian_400Regular,
    'app-georgianBold': NotoSansGeorgian_600SemiBold,
  }).catch(console.warn);

/** Phones have no font stacks, so the text's script picks the file. */
export function fontStyle(face: Face, text: string): TextStyle {
  if (!GEORGIAN.test(text)) return { fontFamily: `app-${face}` };
  return { fontFamily: face.endsWith('Bold') ? 'app-georgianBold' : 'app-georgian' };
}

/** On phones only the surface has the reading typefaces, and the page behind the sheet shows them. */
export const specimenStyle = (_typeface: string): TextStyle => ({});

/** A length of text. Phones scale it by the system's text size themselves. */
export const scaled = (length: number, _maxScale?: number | null): number => length;
