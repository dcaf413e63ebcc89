import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** @returns {{ executablePath: string }} Playwright's launch options for an installed Chromium. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  return { executablePath };
}
