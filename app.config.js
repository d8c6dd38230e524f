module.exports = {
  name: 'Pipday',
  slug: 'pipday',
  scheme: 'pipday',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
