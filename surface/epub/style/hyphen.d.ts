declare module 'hyphen' {
  export default function createHyphenator(
    patterns: unknown,
    options: { html: boolean },
  ): (text: string) => string;
}
