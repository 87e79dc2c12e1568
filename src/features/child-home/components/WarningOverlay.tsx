import { useAtomValue } from "jotai";

import { ChildThemeScope } from "../../../components/child/ChildThemeScope";
import { activeWarningAtom } from "../../../core/tablet/ChildPrompts";
import { WarningBanner } from "./WarningBanner";

/** Render it after the navigators, so that it is above every screen. */
export function WarningOverlay() {
  const warning = useAtomValue(activeWarningAtom);

  return (
    warning && (
      <ChildThemeScope>
        <WarningBanner key={warning.id} warning={warning} />
      </ChildThemeScope>
    )
  );
}
