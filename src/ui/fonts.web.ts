import { StyleSheet, type TextStyle } from 'react-native';
import type { Face } from './tokens';

const SERIF = 'Literata, "Noto Serif Georgian", Georgia, serif';
const SANS = '"Source Sans 3", "Noto Sans Georgian", system-ui, sans-serif';

const FACES: Record<Face, TextStyle> = StyleSheet.create({
  serif: { fontFamily: SERIF },
  serifItalic: { fontFamily: SERIF, fontStyle: 'italic' },
  serifBold: { fontFamily: SERIF, fontWeight: '600' },
  sans: { fontFamily: SANS },
  sansBold: { fontFamily: SANS, fontWeight: '600' },
});

/** Asks early for the files that the first screen needs, and does not wait. Other scripts' load when they are used. */
export async function loadFonts(): Promise<void> {
  const { serifItalic, serifBold, sans, sansBold } = FACES;
  // A face that fails to load leaves its text in the next font of the stack.
  for (const { fontStyle = '', fontWeight = '', fontFamily } of [serifBold, sans, sansBold, serifItalic])
    document.fonts.load(`${fontStyle} ${fontWeight} 1em ${fontFamily?.split(',')[0]}`).catch(console.warn);
}

export const fontStyle = (face: Face, _text: string): TextStyle => FACES[face];

export const specimenStyle = (typeface: string): TextStyle => ({
  fontFamily: `"${typeface}", ${SERIF}`,
  fontWeight: '400',
});

const DEFAULT_REM = 16;

/** A length of text that follows the browser's font size. react-native-web passes it on, though its type is a number. */
export function scaled(length: number, maxScale?: number | null): number {
  const relative = `${length / DEFAULT_REM}rem`;
  return (maxScale ? `min(${relative}, ${length * maxScale}px)` : relative) as unknown as number;
}
