const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders.push(path.join(__dirname, '../app'), path.join(__dirname, '../src'));
config.resolver.assetExts.push('wasm');

module.exports = config;
