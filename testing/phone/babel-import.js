/** On a phone `import()` runs a module that is already in the bundle. Jest would ask Node for it. */
module.exports = ({ template }) => ({
  visitor: {
    'CallExpression|ImportExpression'(path) {
      if (!path.isImportExpression() && !path.get('callee').isImport()) return;
      const name = path.node.source ?? path.node.arguments[0];
      if (name.type === 'StringLiteral')
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});
