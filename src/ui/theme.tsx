import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { PALETTES, WIDE_WINDOW, type Palette, type Scheme } from './tokens';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** The shell sets the app's scheme. The reader sets its own, so that controls match the page. */
export function ThemeScope({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return <PaletteContext value={PALETTES[scheme]}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook for styles that depend on the palette. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  create: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(create(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

export const useWide = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
