import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    // Every file has its own database and server, so workers can keep their loaded modules.
    isolate: false,
    // Node loads the server's own modules faster than Vite transforms them.
    server: { deps: { external: [/\/server\/(src|dev)\//] } },
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
