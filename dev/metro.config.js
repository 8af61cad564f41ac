const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
// The app's source is outside this project root, and Fast Refresh needs it watched.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Escaping would triple the size of the Arabic text in the exported preview.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
