import { defineConfig } from 'vitest/config';

// `--mode screenshots` runs the files that capture screen states instead of the tests.
export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'screenshots' ? 'screenshots/*.screenshots.ts' : '{acceptance,flows}/*.test.ts'],
    globalSetup: ['../apps/api/test/global-setup.ts', './support/preview-setup.ts', './support/model-service-setup.ts'],
    maxWorkers: mode === 'screenshots' ? 2 : 1,
    restoreMocks: true,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 45_000 } },
  },
}));
