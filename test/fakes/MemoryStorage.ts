import type { KeyValueStorage } from "../../src/core/platform/types";

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, every write rejects with it. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
