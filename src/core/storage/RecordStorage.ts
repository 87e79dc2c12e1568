import type { Schema } from "joi";

import { logError } from "../async/logError";
import { createSerialQueue } from "../async/serialQueue";
import type { KeyValueStorage } from "../platform/types";

export type RecordDefinition<Value> = {
  key: string;
  /** Format version. Raising it requires a migration in `RecordStorage.parse`. */
  version: number;
  schema: Schema<Value>;
};

export type RecordReadResult<Value> = {
  value: Value | null;
  /** True when the record exists but neither of its copies is valid. */
  isCorrupt: boolean;
};

function listCopyKeys(key: string): string[] {
  return [`lullwing.${key}`, `lullwing.${key}.backup`];
}

function serializeRecord<Value>({ version }: RecordDefinition<Value>, value: Value): string {
  return JSON.stringify({ version, value });
}

/** Versioned, validated records. Each is stored twice, so that one corrupt copy loses nothing. */
export class RecordStorage {
  private readonly enqueue = createSerialQueue();
  /** Serialized records that the storage refused, by key. */
  private readonly deferredTexts = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  read<Value>(definition: RecordDefinition<Value>): Promise<RecordReadResult<Value>> {
    return this.enqueue(async () => {
      let isCorrupt = false;
      for (const key of listCopyKeys(definition.key)) {
        const text = this.deferredTexts.get(definition.key) ?? (await this.storage.getItem(key));
        if (text === null) {
          continue;
        }
        const value = this.parse(definition, text);
        if (value !== null) {
          return { value, isCorrupt: false };
        }
        isCorrupt = true;
      }
      return { value: null, isCorrupt };
    });
  }

  async readValue<Value>(definition: RecordDefinition<Value>): Promise<Value | null> {
    return (await this.read(definition)).value;
  }

  /** Rejects when the storage refuses the write. */
  write<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void> {
    const text = serializeRecord(definition, value);
    return this.enqueue(async () => {
      await this.writeDeferredTexts();
      await this.writeCopies(definition.key, text);
    });
  }

  /** For a change that a full disk must not block: a refused value stays in memory for a retry. */
  writeOrDefer<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void> {
    const text = serializeRecord(definition, value);
    return this.enqueue(() => {
      this.deferredTexts.set(definition.key, text);
      return this.writeDeferredTexts().catch(logError);
    });
  }

  /** Retries the deferred writes, and rejects when the storage still refuses one. */
  flush(): Promise<void> {
    return this.enqueue(() => this.writeDeferredTexts());
  }

  remove(definition: { key: string }): Promise<void> {
    return this.enqueue(async () => {
      this.deferredTexts.delete(definition.key);
      // The backup goes first: an interrupted removal must not restore an older copy.
      for (const key of listCopyKeys(definition.key).reverse()) {
        await this.storage.removeItem(key);
      }
    });
  }

  private async writeDeferredTexts(): Promise<void> {
    for (const [key, text] of [...this.deferredTexts]) {
      await this.writeCopies(key, text);
      this.deferredTexts.delete(key);
    }
  }

  private async writeCopies(key: string, text: string): Promise<void> {
    for (const copyKey of listCopyKeys(key)) {
      await this.storage.setItem(copyKey, text);
    }
  }

  private parse<Value>(definition: RecordDefinition<Value>, text: string): Value | null {
    try {
      const { version, value } = JSON.parse(text);
      const { error } = definition.schema.required().validate(value, {
        allowUnknown: true,
        convert: false,
      });
      return version === definition.version && !error ? value : null;
    } catch {
      return null;
    }
  }
}
