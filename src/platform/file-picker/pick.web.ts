import { outsideFile } from './outside-file.web';
import type { PickFiles } from './types';

export const pickFiles: PickFiles = ({ multiple }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple, hidden: true });
    const finish = () => {
      resolve(Array.from(input.files ?? [], outsideFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
