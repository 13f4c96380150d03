import type { readableOf as onPhones } from './readable';

export const readableOf: typeof onPhones = async (url) => {
  const blob = await (await fetch(url)).blob();
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
};
