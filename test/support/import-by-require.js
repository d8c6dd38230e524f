/** Babel plugin: Jest runs CommonJS, where `import()` needs an experimental Node flag. */
module.exports = function importByRequire({ template }) {
  const build = template.expression('Promise.resolve().then(() => INTEROP(require(SOURCE)))');
  return {
    visitor: {
      CallExpression(path, { file }) {
        if (!path.get('callee').isImport()) return;
        const INTEROP = file.addHelper('interopRequireWildcard');
        path.replaceWith(build({ INTEROP, SOURCE: path.node.arguments[0] }));
      },
    },
  };
};
