import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** The subset of AsyncStorage that the app uses, kept in memory. */
export class InMemoryKeyValueStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Number of further writes that succeed. Zero simulates a full disk or a killed process. */
  remainingWriteCount = Infinity;

  constructor(values: Iterable<readonly [string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.remainingWriteCount <= 0) throw new Error('database or disk is full');
    this.remainingWriteCount -= 1;
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.values.keys()];
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }
}
