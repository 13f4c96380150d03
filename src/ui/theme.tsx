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

type Sheet = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Styles that depend on a value, made once for each. On the web an inline style is compiled at every render. */
export function stylesBy<Key, Styles extends Sheet>(create: (key: Key) => Styles): (key: Key) => Styles {
  const sheets = new Map<Key, Styles>();
  return (key) => {
    if (!sheets.has(key)) sheets.set(key, StyleSheet.create(create(key)));
    return sheets.get(key) as Styles;
  };
}

/** Makes a hook for styles that depend on the palette. */
export function makeStyles<Styles extends Sheet>(create: (palette: Palette) => Styles): () => Styles {
  const stylesOf = stylesBy(create);
  return function useStyles() {
    return stylesOf(usePalette());
  };
}

export const useWide = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
