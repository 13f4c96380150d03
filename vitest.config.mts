import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const path = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { '@': path('src'), '@protocol': path('surface/protocol/index.ts'), '@testing': path('testing') },
  },
  test: {
    env: { CLASSICS_MIRROR: 'none', CATALOG_SOURCE: 'none' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,surface,server,scripts,plugins,modules}/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
