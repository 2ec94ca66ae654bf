import { defineConfig } from 'vitest/config';

// Code without React Native runs here, the sync client against the real API. Screens and adapters run in Jest.
export default defineConfig({
  test: {
    include: ['src/**/*.test.ts'],
    exclude: ['src/device/**'],
    globalSetup: '../api/test/global-setup.ts',
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
