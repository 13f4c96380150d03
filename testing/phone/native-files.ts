/** Completes expo-file-system's own mock, whose hashes and transfers are made up, and which takes any URL. */
import { File } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { send } from './native-fetch';

File.prototype.validatePath = function () {
  if (Platform.OS === 'android' && /^file:.*[[\]^| ]/.test(this.uri))
    throw new Error(`Illegal character in path: ${this.uri}`);
};

File.prototype.digest = async function (algorithm) {
  return createHash(algorithm)
    .update(await this.bytes())
    .digest('hex');
};

File.prototype.upload = async function (url, { httpMethod: method = 'POST', headers = {}, onProgress } = {}) {
  const answer = await send(url, { method, headers: Object.entries(headers) }, await this.bytes());
  onProgress?.({ bytesSent: this.size, totalBytes: this.size });
  return {
    status: answer.status,
    headers: Object.fromEntries(answer.headers),
    body: new TextDecoder().decode(answer.bytes),
  };
};

File.downloadFileAsync = async (url, file, { headers = {}, idempotent, onProgress } = {}) => {
  const { status, bytes } = await send(url, { headers: Object.entries(headers) });
  if (status >= 300) throw new Error(`Unable to download a file: response has status: ${status}`);
  file.create({ overwrite: idempotent });
  file.writeSync(bytes);
  onProgress?.({ bytesWritten: bytes.length, totalBytes: bytes.length });
  return file;
};
