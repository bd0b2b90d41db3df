import { hash } from 'node:crypto';

/** The same `seed` gives the same sequence. */
export function createSeededRandom(seed) {
  let drawCount = 0;
  const getInteger = (limit) => hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % limit;
  return { getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
