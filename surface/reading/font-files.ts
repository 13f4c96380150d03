import type { Typeface } from '../../src/domain/appearance';

export const GEORGIAN_FONT = 'noto-serif-georgian';
export type FontId = Typeface | typeof GEORGIAN_FONT;

/** Font packages come in a file for each script, which is loaded only for text that needs it. */
export const SUBSET_RANGES = {
  latin: '0-FF,131,152-153,2BB-2BC,2C6,2DA,2DC,2000-206F,20AC,2122,2212,FEFF,FFFD',
  'latin-ext': '100-130,132-151,154-2AF,1E00-1EFF',
  cyrillic: '400-45F,490-491,2116',
  greek: '370-3FF',
  georgian: '10A0-10FF,1C90-1CBF',
};
type Subset = keyof typeof SUBSET_RANGES;

const EUROPEAN: Subset[] = ['latin', 'latin-ext', 'cyrillic', 'greek'];
const SUBSETS: Record<FontId, Subset[]> = {
  literata: EUROPEAN,
  'source-serif-4': EUROPEAN,
  'eb-garamond': EUROPEAN,
  'source-sans-3': EUROPEAN,
  'atkinson-hyperlegible': ['latin', 'latin-ext'],
  opendyslexic: ['latin'],
  [GEORGIAN_FONT]: ['georgian'],
};

export interface FontFile {
  id: FontId;
  subset: Subset;
  weight: string;
  style: string;
  file: string;
}

export function fontFiles(): FontFile[] {
  return (Object.keys(SUBSETS) as FontId[]).flatMap((id) =>
    SUBSETS[id].flatMap((subset) =>
      ['400', '700'].flatMap((weight) =>
        (id === GEORGIAN_FONT ? ['normal'] : ['normal', 'italic']).map((style) => {
          return { id, subset, weight, style, file: `${id}-${subset}-${weight}-${style}.woff2` };
        }),
      ),
    ),
  );
}
