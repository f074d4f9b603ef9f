import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file has a database of its own, so files can share a worker's loaded modules.
    isolate: false,
    // A worker's servers hold up to 50 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
