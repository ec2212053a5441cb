import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export const LAUNCH = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
};

const PORT = process.env.E2E_PORT ?? '8097';

/** Builds the browser entry and serves it. */
export const SERVER = {
  command: `npm run build --workspace dev && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
  cwd: join(import.meta.dirname, '../../..'),
  url: `http://127.0.0.1:${PORT}`,
  timeout: 600_000,
  // Only when a port was named: a forgotten server would test an old build.
  reuseExistingServer: process.env.E2E_PORT !== undefined,
};
