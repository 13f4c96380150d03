export { IS_CATALOG_BUNDLED, readCatalogText, SERVER_URL } from './catalog';
export { createDownload } from './download';
export { RefusedDownloadError, type Download, type Progress } from './types';
