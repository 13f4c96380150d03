export { Confetti } from './Confetti';
export { CrosshairLine } from './CrosshairLine';
