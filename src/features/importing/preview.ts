import { create } from 'zustand';

/** A single import shows its first page while the file is still being counted and stored. */
export const usePreview = create<{ preview: 'opening' | 'shown' | null }>(() => ({ preview: null }));

export const endPreview = (): void => usePreview.setState({ preview: null });
