import { readdirSync } from 'node:fs';

/** The entries of every file in entries/, by route name. */
export async function loadEntries() {
  const entries = {};
  for (const fileName of readdirSync(new URL('entries', import.meta.url))) {
    Object.assign(entries, (await import(`./entries/${fileName}`)).default);
  }
  return entries;
}
