/** A file from outside the app. Its URL holds until `release` is called. */
export interface OutsideFile {
  url: string;
  name: string;
  /** In bytes, where that is known. */
  size?: number;
  /** Why a dropped folder or a phone's picker gave no file. The URL is then empty. */
  failure?: 'noBooks' | 'fileTooLarge' | 'unreadable';
  release?(): void;
}

/** Resolves to no files when the reader cancels. */
export type PickFiles = (options: { multiple: boolean }) => Promise<OutsideFile[]>;
