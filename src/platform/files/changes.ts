const listeners = new Set<(path: string) => void>();

/** Hears of every file that was written or removed. Returns the way to stop. */
export function onFileChange(listener: (path: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceFileChange(path: string): void {
  listeners.forEach((listener) => listener(path));
}
