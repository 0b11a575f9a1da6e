import { defineConfig } from 'vitest/config';

// Screens (*.test.tsx) run under Jest's phone presets; everything that needs no React Native runs here.
export default defineConfig({
  test: {
    include: ['{core,server,app,bench,scripts}/**/*.test.ts'],
    env: { ORT_DISABLE_TELEMETRY: '1' },
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
