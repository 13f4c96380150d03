/** For large packages of plain ES modules, which need none of Babel's work for React Native. It is many times quicker. */
const { transformSync } = require('esbuild');

module.exports = { process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }) };
