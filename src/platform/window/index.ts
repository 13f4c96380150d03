export { dressWindow, revealWindow } from './window';
