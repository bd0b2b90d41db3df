export interface KeyValueStorage {
  get(key: string): Promise<string | undefined>;
  listEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  /** Applies all changes or none. A null value removes its key. */
  write(changes: [key: string, value: string | null][]): Promise<void>;
}

/** Sorts after every key that starts with `keyPrefix`. */
export function getKeyUpperBound(keyPrefix: string): string {
  return `${keyPrefix}\uffff`;
}
