import { defineConfig } from 'vitest/config';

// Property tests can exceed the default of 5 seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000 } });
