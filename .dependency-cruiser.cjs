const MOBILE = '^apps/mobile/src';
const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering',
  '@react-native-community',
  '@react-native-documents',
  '@react-native-firebase',
  'react-native-(haptic-feedback|image-crop-picker|inappbrowser-reborn|keychain|permissions|share)',
];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImports(
      'source-excludes-dev-and-test',
      { path: '^(apps|packages)/[^/]+/src/' },
      { path: ['^(test|scripts|benchmarks)/', '^(apps|packages)/[^/]+/(dev|test)/'] },
    ),
    forbidImports('apps-are-independent', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbidImports('domain-is-independent', { path: '^packages/' }, { path: '^apps/' }),
    forbidImports(
      'only-entry-points-import-adapters',
      { path: '^apps/[^/]+/src/', pathNot: '/src/(adapters/|main\\.ts$|cli/main\\.ts$)' },
      { path: '^apps/[^/]+/src/adapters/' },
    ),
    forbidImports(
      'only-adapters-import-device-packages',
      { path: MOBILE, pathNot: `${MOBILE}/adapters/` },
      { path: DEVICE_PACKAGES.map((name) => `node_modules/${name}/`) },
    ),
    forbidImports(
      'features-are-independent',
      { path: `${MOBILE}/features/([^/]+)/` },
      { path: `${MOBILE}/(features|navigation)/`, pathNot: `${MOBILE}/features/$1/` },
    ),
    forbidImports(
      'components-are-below-features',
      { path: `${MOBILE}/components/` },
      { path: `${MOBILE}/(features|navigation)/` },
    ),
    forbidImports(
      'data-has-no-views',
      { path: `${MOBILE}/data/` },
      { path: `${MOBILE}/(ui|components|features|navigation)/` },
    ),
    forbidImports(
      'ui-has-no-data',
      { path: `${MOBILE}/ui/` },
      { path: `${MOBILE}/(data|components|features|navigation)/` },
    ),
    forbidImports(
      'routes-call-services',
      { path: '^apps/server/src/.*\\.routes\\.ts$' },
      { path: '\\.repository\\.ts$' },
    ),
    forbidImports('services-are-below-routes', { path: '\\.service\\.ts$' }, { path: '\\.routes\\.ts$' }),
    forbidImports(
      'repositories-are-below-services',
      { path: '\\.repository\\.ts$' },
      { path: '\\.(service|routes)\\.ts$' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(\\.cache|android|ios|build|vendor|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
