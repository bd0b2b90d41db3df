import which from 'which';

/** Exits with one line of advice when there is no Chromium. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : ['chromium', 'chromium-browser'];
  const chromiumPath = candidates.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    console.error('Chromium was not found: install it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return chromiumPath;
}
