const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const IGNORED_DIRECTORIES = ['server', '.local', 'test-results', 'screenshots'];

/** Returns the Metro configuration of the entry in `projectRoot`: the root, dev/ or guest/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { assetExts, sourceExts, blockList } = config.resolver;

  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    ...[blockList].flat(),
    ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
  ];

  // An imported SVG file is a React component.
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts = [...sourceExts, 'svg'];

  return config;
}

function createDirectoryPattern(directoryName) {
  const prefix = path.join(repositoryRoot, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = { createMetroConfig };
