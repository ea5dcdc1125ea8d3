const expoPreset = require('jest-expo/jest-preset');

const LOGIC_DIRECTORIES = [
  'utils',
  'constants',
  'publisher',
  'dev',
  'plugins',
  'services/database',
];
const APP_DIRECTORIES = ['app', 'components', 'context', 'hooks', 'services/device'];

/** Packages that publish only ES modules, which Jest must transform to CommonJS. */
const ES_MODULE_PACKAGES = [
  '@maplibre',
  '@mapbox',
  'clipper2-ts',
  'd3-.*',
  'flatbush',
  'flatqueue',
  'geojson-vt',
  'internmap',
  'kdbush',
  'maplibre-contour',
  'pbf',
  'polylabel',
  'quick-lru',
  'quickselect',
  'rbush',
  'robust-predicates',
  'tinyqueue',
].join('|');

const getUnitTestPatterns = (directories) =>
  directories.map((directory) => `<rootDir>/${directory}/**/__tests__/**/*.test.{js,ts,tsx}`);

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/generated', '<rootDir>/dist'],
};

const nodeProject = {
  ...common,
  testEnvironment: 'node',
  // Looking up a global through Jest's sandbox is slow enough to dominate the geometry tests.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

const logicProject = {
  ...nodeProject,
  displayName: 'logic',
  testMatch: [...getUnitTestPatterns(LOGIC_DIRECTORIES), '<rootDir>/test/faults/*.test.ts'],
};

const referenceProject = {
  ...nodeProject,
  displayName: 'reference',
  testMatch: ['<rootDir>/test/reference/*.test.ts'],
};

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const [, expoBabelOptions] = expoPreset.transform[SOURCE_FILE_PATTERN];

const appProject = {
  ...common,
  displayName: 'app',
  preset: 'jest-expo',
  // The React Compiler decides what re-renders, so tests run its output, as the phone does.
  transform: {
    '\\.test\\.tsx?$': ['babel-jest', expoBabelOptions],
    [SOURCE_FILE_PATTERN]: [
      'babel-jest',
      { ...expoBabelOptions, caller: { ...expoBabelOptions.caller, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
  testMatch: [...getUnitTestPatterns(APP_DIRECTORIES), '<rootDir>/test/acceptance/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|@gorhom|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  // A cold run spends most of this time transforming React Native.
  testTimeout: 120_000,
  projects: process.env.REFERENCE_DIRECTORY ? [referenceProject] : [logicProject, appProject],
};
