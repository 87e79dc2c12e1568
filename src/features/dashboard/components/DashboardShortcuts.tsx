import { useTranslation } from "react-i18next";

import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";

export type ShortcutLinks = {
  onOpenWeek: () => void;
  onOpenRemote: () => void;
  onInvite: () => void;
  onAddChild: () => void;
};

type Props = ShortcutLinks & { hasSession: boolean };

export function DashboardShortcuts({ hasSession, ...links }: Props) {
  const { t } = useTranslation("dashboard", { keyPrefix: "shortcuts" });
  const { role, isLocal } = useSelectedChild();

  return (
    <ListGroup>
      {hasSession && (
        <ListRow
          icon="chart-bar"
          title={t("week")}
          description={t("weekHint")}
          onPress={links.onOpenWeek}
        />
      )}
      {hasSession && (
        <ListRow
          icon="remote"
          title={t("remote")}
          description={t("remoteHint")}
          onPress={links.onOpenRemote}
        />
      )}
      {role === "owner" && (
        <ListRow icon="email-plus-outline" title={t("invite")} onPress={links.onInvite} />
      )}
      {!isLocal && (
        <ListRow icon="account-plus-outline" title={t("addChild")} onPress={links.onAddChild} />
      )}
    </ListGroup>
  );
}
