import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const path = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

const LONG_FILES = /kills|e2e.(accessibility|reading|desktop|sync|limits|classics|surface.hurry)\.test/;

/** The longest files start first, so that none is left running alone at the end. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (LONG_FILES.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: {
    alias: { '@': path('src'), '@protocol': path('surface/protocol/index.ts'), '@testing': path('testing') },
  },
  test: {
    env: { CLASSICS_MIRROR: 'none', CATALOG_SOURCE: 'none' },
    // Browser tests wait a good deal, so even one core takes two at a time.
    maxWorkers: Math.max(2, availableParallelism()),
    sequence: { sequencer: LongestFirst },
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
          // Each file has browsers of its own, so they can share one loaded Playwright.
          isolate: false,
          unstubEnvs: true,
          // With every core busy, a step can come before the page is ready for it. The report marks each second try.
          retry: 1,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
