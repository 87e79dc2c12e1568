import { useAtomValue } from "jotai";

import { comfortSettingsAtom } from "../../../atoms/tabletAtoms";

/** The i18next context that selects the wording for older children, where a key has one. */
export function useWordingContext(): "quiet" | undefined {
  return useAtomValue(comfortSettingsAtom).isQuietLook ? "quiet" : undefined;
}
