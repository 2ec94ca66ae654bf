import { defineConfig } from 'vitest/config';

// These tests run the production entry points as separate processes, and need no browser.
export default defineConfig({
  test: {
    include: ['system/*.test.ts'],
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 45_000 } },
  },
});
