export { dressStatusBar, dressWindow, revealWindow } from './window';
