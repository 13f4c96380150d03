export { exportFile } from './export-file';
