import { defineConfig } from 'vitest/config';

// These start a real PostgreSQL and nginx, so they have a command of their own: npm run test:hosting.
const NEED_PROGRAMS = 'backend/tests/hosting/programs/*.test.ts';

// With TEST_DATABASE_URL set, the backend's tests run on PostgreSQL instead of SQLite.
export default defineConfig(({ mode }) => ({
  test: {
    ...(mode === 'hosting'
      ? { include: [NEED_PROGRAMS] }
      : { include: ['{domain,backend}/tests/**/*.test.ts'], exclude: [NEED_PROGRAMS] }),
    setupFiles: ['domain/tests/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 10 } },
  },
}));
