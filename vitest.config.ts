import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx`, the tests that render React Native.
export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'apps/server/test/support/template-database.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
