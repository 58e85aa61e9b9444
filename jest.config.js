/** The same screen tests, once with each phone's native files. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: [
    '<rootDir>/test/native/support/native-modules.ts',
    '<rootDir>/test/native/support/timers.ts',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        // Jest runs CommonJS, so a lazy screen's `import()` has to become a `require`.
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
});

export default { projects: [project('ios'), project('android')], testTimeout: 180_000 };
