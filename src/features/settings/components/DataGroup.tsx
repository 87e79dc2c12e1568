import { useTranslation } from "react-i18next";

import { useHousehold } from "../../../atoms/queries/family";
import type { DeletionTarget } from "../../../atoms/queries/privacy";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";

type Props = { onExport: () => void; onDelete: (target: DeletionTarget) => void };

export function DataGroup({ onExport, onDelete }: Props) {
  const { t } = useTranslation("settings");
  const { child, household: selectedHousehold } = useSelectedChild();
  const household = useHousehold(selectedHousehold?.id);
  const isOwner = household?.role === "owner";

  return (
    <ListGroup title={t("data.title")}>
      {household && (
        <ListRow
          icon="download"
          title={t("export.title")}
          description={t("export.rowDescription")}
          onPress={onExport}
        />
      )}
      {isOwner && child && (
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t("deletion.child.title", { nickname: child.nickname })}
          onPress={() => onDelete({ kind: "child", id: child.id, name: child.nickname })}
        />
      )}
      {isOwner && (
        <ListRow
          icon="home-remove-outline"
          tone="error"
          title={t("deletion.household.title")}
          onPress={() => onDelete({ kind: "household", id: household.id, name: household.name })}
        />
      )}
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t("deletion.account.title")}
        onPress={() => onDelete({ kind: "account" })}
      />
    </ListGroup>
  );
}
