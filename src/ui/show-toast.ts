import { toast } from 'burnt';

export interface Toast {
  title: string;
  message?: string;
  preset: 'done' | 'error';
  /** In seconds. */
  duration: number;
}

export const showToast = (options: Toast): void => void toast(options);
