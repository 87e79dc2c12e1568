import type { Schema } from "joi";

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

/** Versioned, validated records. Each is stored twice, so that one corrupt copy loses nothing. */
export class RecordStorage {
  private readonly enqueue = createSerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  read<Value>(definition: RecordDefinition<Value>): Promise<RecordReadResult<Value>> {
    return this.enqueue(async () => {
      let isCorrupt = false;
      for (const key of listCopyKeys(definition.key)) {
        const text = await this.storage.getItem(key);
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

  write<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void> {
    const text = JSON.stringify({ version: definition.version, value });
    return this.enqueue(async () => {
      for (const key of listCopyKeys(definition.key)) {
        await this.storage.setItem(key, text);
      }
    });
  }

  remove(definition: { key: string }): Promise<void> {
    return this.enqueue(async () => {
      // The backup goes first: an interrupted removal must not restore an older copy.
      for (const key of listCopyKeys(definition.key).reverse()) {
        await this.storage.removeItem(key);
      }
    });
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
