import { useAtomValue } from "jotai";

import { comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { getWordingContext, type WordingContext } from "../../../core/tablet/quietLook";

export function useWordingContext(): WordingContext {
  return getWordingContext(useAtomValue(comfortSettingsAtom).isQuietLook);
}
