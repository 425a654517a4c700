const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'mingo',
  'uuid',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/apps/mobile/test', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }] },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/support/jest-setup.ts'],
  };
}

// Jest runs `*.test.tsx`, the tests that render React Native, once as each platform. Vitest runs `*.test.ts`.
export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/jest-server/start.cjs',
  globalTeardown: '<rootDir>/test/support/jest-server/stop.cjs',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
