export { saveMedia, shareMedia } from './photos';
