import { atom, type WritableAtom } from "jotai";
import { unwrap } from "jotai/utils";

import { areServicesStartedAtom } from "../core/services/createServices";
import type { RecordDefinition } from "../core/storage/RecordStorage";
import { servicesAtom } from "./serviceAtoms";

/** An atom kept in device storage. It is undefined until loaded; a write is saved, then shown. */
export function createRecordAtom<Value>(
  definition: RecordDefinition<Value>,
  defaultValue: Value,
): WritableAtom<Value | undefined, [Value], Promise<void>> {
  const loadedValueAtom = unwrap(
    atom(async (get) => {
      // Waits for start-up, which reports unreadable storage on a screen that offers a retry.
      if (!get(areServicesStartedAtom)) {
        return undefined;
      }
      return (await get(servicesAtom).records.readValue(definition)) ?? defaultValue;
    }),
  );
  const writtenValueAtom = atom<{ value: Value } | null>(null);
  return atom(
    (get) => {
      const written = get(writtenValueAtom);
      return written ? written.value : (get(loadedValueAtom) as Value | undefined);
    },
    async (get, set, value) => {
      await get(servicesAtom).records.write(definition, value);
      set(writtenValueAtom, { value });
    },
  );
}
