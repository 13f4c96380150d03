export { matchStatusBar, matchWindow, revealWindow } from './window';
export { matchWindow as dressWindow } from './window';
