/* global __dirname */
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, with the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is run when it is first used, so a launch pays only for its first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
