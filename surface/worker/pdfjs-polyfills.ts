/** What pdf.js needs, its legacy build leaves out, and iOS before 17.4 and Android's WebView before 119 lack. */
import 'core-js/modules/es.array-buffer.transfer-to-fixed-length.js';
import 'core-js/modules/es.array.to-spliced.js';
import 'core-js/modules/es.promise.with-resolvers.js';
