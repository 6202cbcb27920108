import { defineConfig } from 'vitest/config';

// With TEST_DATABASE_URL set, the backend's tests run on PostgreSQL instead of SQLite.
export default defineConfig({
  test: {
    include: ['{domain,backend}/tests/**/*.test.ts'],
    setupFiles: ['domain/tests/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 10 } },
  },
});
