/** Turns each import from `@mdi/js` into its SVG path, because Metro would ship all 7,000 icons. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const paths = require('@mdi/js');
      const constants = path.node.specifiers.map(({ local, imported }) =>
        types.variableDeclarator(types.identifier(local.name), types.stringLiteral(paths[imported.name])),
      );
      for (const { local } of path.node.specifiers) path.scope.removeBinding(local.name);
      const [declaration] = path.replaceWith(types.variableDeclaration('const', constants));
      path.scope.registerDeclaration(declaration);
    },
  },
});
