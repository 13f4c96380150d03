declare module 'foliate-js/epubcfi.js' {
  interface Step {
    index: number;
    offset?: number;
  }
  /** A point or a range. */
  type Parsed = Step[][] | { parent: Step[][]; start: Step[][]; end: Step[][] };

  export function parse(cfi: string): Parsed;
  /** The steps of one end, in a list for each document. */
  export function collapse(parsed: Parsed, toEnd?: boolean): Step[][];
}
