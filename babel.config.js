/**
 * zip.js calls `import()` to load codecs and to append zips, and the app does neither. Hermes can't compile the first,
 * and the second makes Metro load half of zip.js at every launch.
 */
const withoutZipImports = ({ template }) => ({
  visitor: {
    'CallExpression|ImportExpression'(path, { filename }) {
      const imports = path.isImportExpression() || path.get('callee').isImport();
      if (!imports || !/zip\.js.lib.core.(codec-registry|zip-writer)/.test(filename)) return;
      path.replaceWith(template.expression.ast`Promise.reject(new Error('This part of zip.js is left out'))`);
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], plugins: [withoutZipImports] };
