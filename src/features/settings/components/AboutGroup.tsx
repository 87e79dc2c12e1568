import { useTranslation } from "react-i18next";

import { useOpenServerPage } from "../../../components/hooks/useOpenServerPage";
import { Icon } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import type { OpenDestination } from "../types";

type Props = { onOpen: OpenDestination };

export function AboutGroup({ onOpen }: Props) {
  const { t } = useTranslation("settings");
  const openServerPage = useOpenServerPage();

  return (
    <ListGroup title={t("about.group")}>
      <ListRow
        icon="information-outline"
        tone="neutral"
        title={t("about.title")}
        onPress={() => onOpen("About")}
      />
      <ListRow
        icon="shield-lock-outline"
        tone="neutral"
        title={t("privacy.title")}
        onPress={() => onOpen("Privacy")}
      />
      <ListRow
        icon="file-document-outline"
        tone="neutral"
        title={t("terms")}
        trailing={<Icon name="open-in-new" />}
        onPress={() => openServerPage("terms")}
      />
      <ListRow
        icon="code-tags"
        tone="neutral"
        title={t("licences.title")}
        onPress={() => onOpen("Licences")}
      />
    </ListGroup>
  );
}
