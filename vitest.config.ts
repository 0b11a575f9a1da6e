import { defineConfig } from 'vitest/config';

// Screens (*.test.tsx) run under Jest's phone presets; everything that needs no React Native runs here.
export default defineConfig({
  test: {
    include: ['{core,server,app,bench,scripts}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
