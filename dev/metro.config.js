const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((name) => path.resolve(__dirname, '..', name));

module.exports = config;
