import type { TextStyle } from 'react-native';
import type { Face } from './tokens';

const SERIF = 'Literata, "Noto Serif Georgian", Georgia, serif';
const SANS = '"Source Sans 3", "Noto Sans Georgian", system-ui, sans-serif';

const FACES: Record<Face, TextStyle> = {
  serif: { fontFamily: SERIF },
  serifItalic: { fontFamily: SERIF, fontStyle: 'italic' },
  serifBold: { fontFamily: SERIF, fontWeight: '600' },
  sans: { fontFamily: SANS },
  sansBold: { fontFamily: SANS, fontWeight: '600' },
};

/** The page's stylesheet loads each script's file when it is first needed. */
export async function loadFonts(): Promise<void> {}

export const fontStyle = (face: Face, _text: string): TextStyle => FACES[face];

export const specimenStyle = (typeface: string): TextStyle => ({
  fontFamily: `"${typeface}", ${SERIF}`,
  fontWeight: '400',
});
