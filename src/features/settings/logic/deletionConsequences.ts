import type { TFunction } from "i18next";

import type { DeletionTarget } from "../../../atoms/queries/privacy";
import type { IconName } from "../../../components/Icon";
import type { ApiSchemas } from "../../../core/api/types";

type Consequence = { icon: IconName; text: string };

export function listConsequences(
  target: DeletionTarget,
  households: ApiSchemas["Household"][],
  t: TFunction<"settings">,
): Consequence[] {
  const irreversible: Consequence = { icon: "alert-outline", text: t("deletion.irreversible") };
  const subscription: Consequence = {
    icon: "credit-card-outline",
    text: t("deletion.subscription"),
  };

  switch (target.kind) {
    case "child":
      return [
        { icon: "delete-outline", text: t("deletion.child.data", { nickname: target.name }) },
        { icon: "tablet", text: t("deletion.child.tablet", { nickname: target.name }) },
        irreversible,
      ];
    case "household":
      return [
        { icon: "delete-outline", text: t("deletion.household.data", { name: target.name }) },
        { icon: "tablet", text: t("deletion.household.tablets") },
        { icon: "account-multiple-outline", text: t("deletion.household.members") },
        subscription,
        irreversible,
      ];
    case "account":
      return [
        { icon: "account-remove-outline", text: t("deletion.account.data") },
        ...households.map(({ name, role }): Consequence =>
          role === "owner"
            ? { icon: "home-remove-outline", text: t("deletion.account.owned", { name }) }
            : { icon: "exit-run", text: t("deletion.account.joined", { name }) },
        ),
        subscription,
        irreversible,
      ];
  }
}
