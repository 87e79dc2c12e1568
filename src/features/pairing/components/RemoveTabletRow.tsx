import { useTranslation } from "react-i18next";

import { useRemoveTabletMutation } from "../../../atoms/queries/children";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";

type Props = { child: { id: string; nickname: string } };

export function RemoveTabletRow({ child }: Props) {
  const { t } = useTranslation("pairing");
  const removal = useRemoveTabletMutation();

  return (
    <ConfirmedActionRow
      row={{
        icon: "link-off",
        tone: "error",
        title: t("devices.remove"),
        description: t("devices.removeDescription"),
      }}
      dialog={{
        title: t("devices.removeTitle", { nickname: child.nickname }),
        message: t("devices.removeMessage"),
        confirmLabel: t("devices.removeConfirm"),
      }}
      onConfirm={() => removal.mutateAsync(child.id)}
    />
  );
}
