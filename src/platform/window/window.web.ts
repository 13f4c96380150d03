import type { WindowLook } from './window';

export function matchWindow({ dark, paper, accent, language }: WindowLook): void {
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
export const matchStatusBar = (_dark: boolean) => (): void => {};
export const useStatusBarStyle = (): undefined => undefined;
