export { matchStatusBar, matchWindow, revealWindow, useStatusBarStyle } from './window';
