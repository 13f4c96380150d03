import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createApp } from './app';
import { ServedCatalog } from './catalog/served';
import { ClassicsShelf } from './classics/shelf';
import { reasonOf } from './reason';
import { HELP, readSettings } from './settings';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

async function main(): Promise<void> {
  if (parseArgs({ options: { help: { type: 'boolean', short: 'h' } } }).values.help) return console.log(HELP);
  const settings = readSettings();
  const { host, port } = settings;
  const catalog = new ServedCatalog();
  const server = createServer(
    createApp({ webDir: beside('web'), host, catalog, shelf: new ClassicsShelf(settings) }),
  );

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use, perhaps by this app. Your library belongs to that address, so free the port, or set PORT to start a separate one.`,
    );
  });
  // The first is the one that `npm run catalog` writes in a checkout.
  await catalog.load(
    [beside('../catalog.json'), join(settings.dataDir, 'catalog.json')],
    settings.catalogSource,
  );
  const name = host === '0.0.0.0' ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  console.log(`Reading Focus Timer is at http://${name}:${(server.address() as AddressInfo).port}`);
}

main().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exit(1);
});
