import type { OutsideFile } from './types';

export function outsideFile(file: File): OutsideFile {
  const url = URL.createObjectURL(file);
  return { url, name: file.name, size: file.size, release: () => URL.revokeObjectURL(url) };
}
