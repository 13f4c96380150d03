declare module 'foliate-js/mobi.js' {
  export interface MobiLink {
    label: string | null;
    href: string;
    subitems?: MobiLink[];
    /** Only a landmark has one. */
    type?: string[];
  }

  interface Destination {
    index: number;
    anchor(document: Document): Element | null;
  }

  export interface MobiBook {
    /** `load` gives a blob URL of the section, which names its pictures and styles by blob URLs too. */
    sections: { load?(): Promise<string> }[];
    toc?: MobiLink[];
    landmarks?: MobiLink[];
    dir?: string;
    rendition?: { layout: string };
    metadata: {
      title: string;
      author?: string[];
      language?: string | string[];
      description: string;
      subject?: string[];
    };
    getCover(): Promise<Blob | undefined>;
    resolveHref(href: string): Destination | Promise<Destination | undefined>;
    destroy(): void;
  }

  export interface NcxEntry {
    label: string;
    offset: number;
    children?: NcxEntry[];
  }

  export class MOBI {
    constructor(options: { unzlib(bytes: Uint8Array): Uint8Array });
    open(file: {
      slice(start: number, end?: number): { arrayBuffer(): Promise<ArrayBuffer> };
    }): Promise<MobiBook>;
    decode(bytes: Uint8Array): string;
    getNCX(): Promise<NcxEntry[]> | undefined;
  }
}
