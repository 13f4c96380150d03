/** The app's folder in the reader's cloud. It is the same over WebDAV and in a synced folder. */
export const SYNC_FOLDER = 'Reading Focus Timer';

const PRIVATE_IPV4 = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1|f[cd][\da-f]{2}:.*|fe80:.*)\]$/;
const LOCAL_NAME = /^[^.:]+$|\.(local|lan|internal|home\.arpa)$/;

/** A server's address as typed. Plain http would show the password to the whole way there, so it is only for the local network. */
export function checkAddress(typed: string): { url: string } | { problem: 'invalid' | 'insecure' } {
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return { problem: 'invalid' };
  }
  if (!['http:', 'https:'].includes(url.protocol)) return { problem: 'invalid' };
  const local = [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((pattern) => pattern.test(url.hostname));
  return url.protocol === 'http:' && !local
    ? { problem: 'insecure' }
    : { url: url.origin + url.pathname.replace(/\/+$/, '') };
}
