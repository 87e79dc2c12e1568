import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { signedInParentAtom } from "../../../core/account/ParentAccount";
import type { Actor } from "../../../core/overview/types";

/** Returns a function that says who acted, as in "By you" or "On the tablet". */
export function useActorName(): (actor: Actor) => string {
  const { t } = useTranslation("dashboard", { keyPrefix: "actor" });
  const parentId = useAtomValue(signedInParentAtom)?.id;

  return (actor) => {
    if (typeof actor === "string") {
      return t(actor);
    }
    return actor.id === parentId ? t("self") : t("parent", { email: actor.email });
  };
}
