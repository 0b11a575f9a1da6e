const ES_MODULES = 'ky/|victory-native|@shopify/react-native-skia|d3-|internmap|lucide-react-native';

function project(os) {
  const preset = require(`jest-expo/${os}/jest-preset`);
  const [allowed, ...ignored] = preset.transformIgnorePatterns;
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${os}`,
    displayName: os,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: '<rootDir>/src/testing/resolver.js',
    transform: {
      // Jest has no import().
      '/(app|core)/src/.*\\.tsx?$': [babel, { ...options, plugins: ['dynamic-import-node'] }],
      '\\.mjs$': [babel, options],
    },
    transformIgnorePatterns: [allowed.replace('(.pnpm|', `(.pnpm|${ES_MODULES}|`), ...ignored],
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.js'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
