const SCRIPTS = '\\.[jt]sx?$';

/** Screens and phone adapters, once as iOS and once as Android. `*.ios.test.tsx` runs only as the first. */
const project = (platform, other) => {
  const { passWithNoTests: _pass, watchPlugins: _plugins, snapshotResolver: _snapshots, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [reactNativeSetup, ...expoSetup] = preset.setupFiles;
  const [babelJest, babelOptions] = preset.transform[SCRIPTS];
  const babel = [babelJest, { ...babelOptions, plugins: [require.resolve('./testing/phone/babel-import')] }];
  return {
    ...preset,
    displayName: platform,
    // Stand-ins for native libraries are in testing/__mocks__, and apply by their name.
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [`\\.${other}\\.test\\.tsx$`],
    resolver: '<rootDir>/testing/phone/resolver.js',
    transform: {
      '/node_modules/(kysely|lucide-react-native|d3-\\w+|@zip.js)/':
        '<rootDir>/testing/phone/plain-transform.js',
      ...preset.transform,
      [SCRIPTS]: babel,
      '\\.mjs$': babel,
    },
    // Most packages here ship only ES modules. These are large and need no transform.
    transformIgnorePatterns: [
      '/node_modules/(@babel|@testing-library|react|react-reconciler|date-fns|valibot|i18next|lodash|pdf-lib)/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // It exports these only to `import`.
      '^@zip.js/zip.js/(lib/.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@protocol$': '<rootDir>/surface/protocol/index.ts',
      '^@testing/(.*)$': '<rootDir>/testing/$1',
    },
    testEnvironment: '<rootDir>/testing/phone/environment.js',
    setupFiles: [
      reactNativeSetup,
      '<rootDir>/testing/phone/globals.ts',
      ...expoSetup,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'],
  };
};

module.exports = {
  projects: [project('ios', 'android'), project('android', 'ios')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
