/** zip.js can load codecs with `import(url)`. The app registers none, and Hermes can't compile that call. */
const withoutCodecImport = ({ template }) => ({
  visitor: {
    'CallExpression|ImportExpression'(path, { filename }) {
      const imports = path.isImportExpression() || path.get('callee').isImport();
      if (!imports || !/zip\.js.lib.core.codec-registry/.test(filename)) return;
      path.replaceWith(template.expression.ast`Promise.reject(new Error('No codec can be loaded'))`);
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], plugins: [withoutCodecImport] };
