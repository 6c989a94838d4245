import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'timing', testDir: 'dev/benchmark/screens' },
    { name: 'screenshots', testDir: 'dev/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
