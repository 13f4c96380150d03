import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { fileURLToPath } from 'node:url';

const DEFAULT_PORT = 7878;
const root = fileURLToPath(new URL('web', import.meta.url));
const hostname = process.env.HOST ?? '127.0.0.1';

const app = new Hono();
app.use(serveStatic({ root }));
app.get('*', serveStatic({ root, path: 'index.html' }));

serve({ fetch: app.fetch, hostname, port: Number(process.env.PORT ?? DEFAULT_PORT) }, ({ port }) => {
  console.log(`Reading Focus Timer is at http://${hostname}:${port}`);
});
