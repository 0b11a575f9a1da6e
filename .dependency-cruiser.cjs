const TESTS = '\\.test\\.tsx?$|/testing/';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('core-imports-no-shell', { path: '^core/' }, { path: '^(app|server|scripts|bench)/' }),
    forbid('core-has-no-node', { path: '^core/src/', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    forbid(
      'core-has-no-react-storage-or-network',
      { path: '^core/src/' },
      { path: 'node_modules/(react|expo|rxdb|ky)' },
    ),
    forbid('app-imports-no-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-imports-no-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'features-import-no-feature',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/features/', pathNot: '^app/src/features/$1/' },
    ),
    forbid(
      'shared-code-imports-no-feature',
      { path: '^app/src/(ui|data|platform|i18n)/', pathNot: TESTS },
      { path: '^app/src/features/' },
    ),
    forbid(
      'only-data-touches-the-database',
      { path: '^app/src/', pathNot: '^app/src/(data|testing)/|^app/src/platform/.*sql' },
      { path: 'node_modules/(rxdb|expo-sqlite)/|^app/src/platform/.*sql' },
    ),
    forbid(
      'source-imports-no-test-code',
      { path: '^(app|core|server)/src/', pathNot: TESTS },
      { path: TESTS, pathNot: 'node_modules' },
    ),
    forbid(
      'no-cycles',
      { path: '^(app|core|server)/src/' },
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('everything-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
