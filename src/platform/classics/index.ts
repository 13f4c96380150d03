export { readCatalogText, SERVER_URL } from './catalog';
export { createDownload } from './download';
export { RefusedDownloadError, type Download } from './types';
