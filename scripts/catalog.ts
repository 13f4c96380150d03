import { buildCatalog } from '../server/catalog/build';
import { reasonOf } from '../server/reason';
import { readSettings } from '../server/settings';

try {
  const { catalogSource } = readSettings();
  if (!catalogSource)
    throw new Error('CATALOG_SOURCE is none. Give it the URL or path of rdf-files.tar.zip.');
  const count = await buildCatalog(catalogSource, 'catalog.json', (records) =>
    console.log(`Read ${records} records…`),
  );
  console.log(`Wrote ${count} books to catalog.json.`);
} catch (error) {
  console.error(`The catalogue could not be built: ${reasonOf(error)}`);
  process.exitCode = 1;
}
