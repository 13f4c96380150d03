import type { WindowDress } from './window';

export function dressWindow({ dark, paper, accent, language }: WindowDress): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.setProperty('--paper', paper);
  root.style.setProperty('--accent', accent);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', paper);
}

/** A page has no splash screen. */
export function revealWindow(): void {}

/** A page has no status bar. */
export const dressStatusBar = (_dark: boolean) => (): void => {};
