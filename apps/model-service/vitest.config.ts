import { defineConfig } from 'vitest/config';

// OCR tests load models and pool tests start processes, which takes several seconds on a busy machine.
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: { testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS, expect: { poll: { timeout: TIMEOUT_MS / 2 } } },
});
