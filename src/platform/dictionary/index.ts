export { readPiece, unxz } from './dictionary';
