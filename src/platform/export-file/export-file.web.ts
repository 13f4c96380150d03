import { MINUTE_MS } from '@/domain/duration';
import { safeFileName, type Export } from './types';

/** Downloads a file. */
export async function exportFile({ name, type, content }: Export): Promise<void> {
  const href = URL.createObjectURL(await new Response(content, { headers: { 'content-type': type } }).blob());
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
