const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Both are written into transformed files, and Metro's cache would otherwise keep the old values.
config.cacheVersion = JSON.stringify([require("./app.json"), process.env.EXPO_PUBLIC_SERVER_URL]);

module.exports = config;
