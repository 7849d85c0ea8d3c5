const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.watchFolders.push(path.dirname(module.path));

module.exports = config;
