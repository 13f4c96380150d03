import { create } from 'zustand';
import { bookSurface } from '@/platform/surface';

/** A single import shows its first page while the file is still being counted and stored. */
export const usePreview = create<{ preview: 'opening' | 'shown' | null }>(() => ({ preview: null }));

export async function showPreview(url: string): Promise<void> {
  const showing = bookSurface.call('preview', { url });
  usePreview.setState({ preview: 'opening' });
  usePreview.setState({ preview: (await showing) ? 'shown' : null });
}

export const endPreview = (): void => usePreview.setState({ preview: null });
