export { matchStatusBar, matchWindow, revealWindow } from './window';
