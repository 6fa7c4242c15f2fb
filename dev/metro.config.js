const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, '../src'));
config.resolver.assetExts.push('wasm');
config.maxWorkers = 2;

module.exports = config;
