const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const serverDirectory = path.join(__dirname, 'server', path.sep);
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // server/.venv holds thousands of files that Metro would crawl and watch.
    blockList: [new RegExp(`^${escapeRegExp(serverDirectory)}`)].concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
