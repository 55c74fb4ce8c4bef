const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
// Metro would otherwise watch the server's virtual environment.
config.resolver.blockList = [config.resolver.blockList, /\/backend\/\.venv\//].flat();

module.exports = config;
