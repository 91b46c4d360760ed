const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment holds thousands of files that Metro need not watch.
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
