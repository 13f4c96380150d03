import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves a request handler on a free loopback port. */
export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    server,
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => void server.close().closeAllConnections(),
  };
}

/** For a program that has to be told its port. */
export async function freePort() {
  const { url, stop } = await listen(() => {});
  stop();
  return new URL(url).port;
}

/** Waits until a program that was just started answers. */
export async function answering(url) {
  for (let attempt = 0; attempt < 600; attempt++) {
    if (await fetch(url).catch(() => null)) return;
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  throw new Error(`Nothing answers at ${url}`);
}
