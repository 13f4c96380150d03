import { listen } from '../listen';

it('lacks what a phone lacks', async () => {
  expect([typeof Buffer, typeof crypto, typeof WebAssembly, typeof CompressionStream]).toEqual(
    Array(4).fill('undefined'),
  );
  expect([[].toSorted, Intl.Segmenter, Intl.ListFormat, Blob.prototype.arrayBuffer]).toEqual(
    Array(4).fill(undefined),
  );
  expect(() => new Blob([new Uint8Array(1)])).toThrow('not supported');
  expect(await new Response(new ReadableStream()).text()).toBe('[object ReadableStream]');
});

it('fetches through Expo', async () => {
  const server = await listen((request, response) => request.pipe(response));
  const response = await fetch(server.url, { method: 'PUT', body: 'ქართული' });
  expect([String(response).split(':')[0], await response.text()]).toEqual(['FetchResponse', 'ქართული']);
  server.stop();
});
