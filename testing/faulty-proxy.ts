import { request as forward } from 'node:http';
import { listen } from './listen';

const LOGIN_PAGE = '<!doctype html><html><title>Hotel Wi-Fi</title><body><p>Please sign in<br></body></html>';

/**
 * Stands before a server. `proxy.fault({ method, url })` may give `hang`, `cut`, `login` (200 with a page of its own) or
 * a status to refuse with. `requests` has all that it was sent, and `hanging` counts those still left waiting.
 */
export async function startProxy(target) {
  const proxy = { fault: () => undefined, requests: [], hanging: 0 };
  const server = await listen((request, response) => {
    const { method, url, headers } = request;
    const fault = method === 'OPTIONS' ? undefined : proxy.fault({ method, url });
    proxy.requests.push({ method, url, fault });
    if (fault === 'hang') {
      proxy.hanging++;
      response.on('close', () => proxy.hanging--);
      return request.resume();
    }
    if (fault && fault !== 'cut') {
      response.writeHead(fault === 'login' ? 200 : fault, {
        'Access-Control-Allow-Origin': headers.origin ?? '*',
      });
      return request.resume().on('end', () => response.end(fault === 'login' ? LOGIN_PAGE : ''));
    }
    const onward = forward(target + url, { method, headers }, (answer) => {
      response.writeHead(answer.statusCode, answer.headers);
      if (fault !== 'cut') return answer.pipe(response);
      answer.once('data', (chunk) =>
        response.write(chunk.subarray(0, chunk.length >> 1), () => response.destroy()),
      );
    });
    onward.on('error', () => response.destroy());
    if (fault !== 'cut' || method !== 'PUT') return request.pipe(onward);
    request.once('data', (chunk) =>
      onward.write(chunk.subarray(0, chunk.length >> 1), () =>
        [onward, response].forEach((end) => end.destroy()),
      ),
    );
  });
  return Object.assign(proxy, server);
}
