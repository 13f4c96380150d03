let root: FileSystemDirectoryHandle | undefined;

export async function folderAt(name: string): Promise<FileSystemDirectoryHandle> {
  root ??= await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};
