/** What lies under Expo's `fetch` and under file transfers. It reaches only this machine. */
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** `headers` are pairs, both ways. */
export function send(url, { method = 'GET', headers = [] }, body) {
  return new Promise((resolve, reject) => {
    if (!url.startsWith('http://127.0.0.1:')) throw new Error(`A test can't reach ${url}`);
    const length = body ? { 'content-length': body.length } : {};
    request(url, { method, headers: { ...Object.fromEntries(headers), ...length }, agent: false }, (answer) =>
      buffer(answer).then((bytes) => {
        const { statusCode: status, statusMessage: statusText } = answer;
        resolve({
          url,
          status,
          statusText,
          headers: Object.entries(answer.headers),
          bytes: new Uint8Array(bytes),
        });
      }, reject),
    )
      .on('error', reject)
      .end(body ?? undefined);
  });
}

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get _rawHeaders() {
    return this.answer.headers;
  }
  get status() {
    return this.answer.status;
  }
  get statusText() {
    return this.answer.statusText;
  }
  get url() {
    return this.answer.url;
  }
  async startStreaming() {
    return this.answer.bytes;
  }
  cancelStreaming() {}
  async arrayBuffer() {
    return this.answer.bytes.buffer;
  }
  async text() {
    return new TextDecoder().decode(this.answer.bytes);
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }
  async start(url, options, body) {
    this.response.answer = await new Promise((resolve, reject) => {
      this.reject = reject;
      send(url, options, body).then(resolve, reject);
    });
  }
  cancel() {
    this.reject(new Error('The request was cancelled'));
  }
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
