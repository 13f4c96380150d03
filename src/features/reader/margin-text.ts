/** The small text above and below the page. It may grow only as far as the margins have room. */
export const MARGIN_TEXT = { variant: 'caption', maxFontSizeMultiplier: 1.3 } as const;
