const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's transform cache does not track environment variables.
  cacheVersion: `RONDEL_API_URL=${process.env.RONDEL_API_URL}`,
  resolver: { blockList: [/[/\\]server[/\\](node_modules|dist|data)[/\\]/] },
});
