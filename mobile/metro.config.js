const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Both values are inlined in transformed files, so Metro's cache must change when they do.
config.cacheVersion = JSON.stringify([require("./app.json"), process.env.EXPO_PUBLIC_SERVER_URL]);

// Metro's own minifier would add about 35 kB to a browser's first visit.
config.transformer.minifierPath = require.resolve("./metro.minifier");

module.exports = config;
