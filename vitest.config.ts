import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // Tests change process.env.TZ, which only works in a process of their own.
    pool: 'forks',
    testTimeout: 180_000,
  },
});
