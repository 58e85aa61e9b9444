/* global __dirname */
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { version } = require('./package.json');

// Expo's defaults, with the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is run when it is first used, so a launch pays only for its first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build has these written into a library's code, which the cache would otherwise keep as it was.
config.cacheVersion = [version, process.env.SENTRY_DSN].join();

module.exports = config;
