/** It logs no requests, and so keeps no record of who read what. */
import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import type { ServedCatalog } from './catalog/served';
import { refuse, sendBook } from './classics/route';
import type { ClassicsShelf } from './classics/shelf';
import { reasonOf } from './reason';

const HASHED_FILE = /[.-][\da-f]{32}\./;
const LOOPBACK = /^(::1|(::ffff:)?127\.)/;

interface Parts {
  webDir: string;
  host: string;
  catalog: ServedCatalog;
  shelf: ClassicsShelf;
}

export function createApp({ webDir, host, catalog, shelf }: Parts): Express {
  const app = express().disable('x-powered-by');

  app.use((request, response, next) => {
    response.set({
      'X-Content-Type-Options': 'nosniff',
      'Referrer-Policy': 'no-referrer',
      'X-Frame-Options': 'SAMEORIGIN',
    });
    // To a browser, localhost is another site with another, empty library.
    if (
      request.hostname !== 'localhost' ||
      !['127.0.0.1', '0.0.0.0'].includes(host) ||
      request.get('x-forwarded-for')
    )
      return next();
    response.redirect(
      307,
      `http://127.0.0.1:${request.socket.localPort}${request.originalUrl.replace(/^(?!\/)/, '/')}`,
    );
  });
  app.use(
    compression({
      filter: (request, response) =>
        !LOOPBACK.test(request.socket.remoteAddress ?? '') && compression.filter(request, response),
    }),
  );

  app.get('/catalog.json', (_, response) => {
    response
      .set({ 'Cache-Control': 'no-cache', ETag: `"${catalog.edition.version}"` })
      .type('json')
      .send(catalog.edition.json);
  });
  app.get(
    '/catalog-status.json',
    (_, response) => void response.set('Cache-Control', 'no-store').json(catalog.status),
  );

  app.get('/classics/:id.json', async (request, response) => {
    const id = Number(request.params.id);
    if (!catalog.edition.ids.has(id)) return refuse(response, 404, 'The catalogue has no such book.');
    const details = await catalog.edition.details?.get(id);
    response.set('Cache-Control', 'no-cache').json(details ?? { summary: '', subjects: [] });
  });
  app.get('/classics/:file', async (request, response) => {
    const id = Number(/^([1-9]\d*)\.epub$/.exec(request.params.file)?.[1]);
    if (!catalog.edition.ids.has(id)) return refuse(response, 404, 'The catalogue has no such book.');
    await sendBook(shelf.find(id), response);
  });

  app.use(
    express.static(webDir, {
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    }),
  );
  // Every screen's URL gives the app. A missing file does not.
  app.get(/^[^.]*$/, (_, response) =>
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDir }),
  );
  app.use((error: { status?: number }, _: Request, response: Response, next: NextFunction) => {
    if (response.headersSent) return next(error);
    // An error with a status is the request's fault. Any other is the host's to know of.
    if (!error.status) console.error(`A request failed: ${reasonOf(error)}`);
    response.set('Cache-Control', 'no-store').sendStatus(error.status ?? 500);
  });
  return app;
}
