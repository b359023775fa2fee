import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { stack, usesDevelopmentStack } from './e2e/support/stack';

/** In order of preference: the headless shell opens a page faster than the full browser. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Without a result, Playwright uses the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidate) => existsSync(candidate));
}

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Games run in real time, so a stalled machine can fail them. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // A page waits for the server much of the time, so two workers also pay off on two cores.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testMatch: '*.screens.ts' },
    { name: 'benchmarks', testMatch: '*.bench.ts' },
  ],
  use: {
    baseURL: stack.previewUrl,
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required', '--mute-audio'],
    },
  },
  webServer: usesDevelopmentStack
    ? undefined
    : {
        command: 'node scripts/startE2eStack.js',
        wait: { stdout: /The end-to-end stack is ready/ },
        stdout: 'pipe',
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      },
});
