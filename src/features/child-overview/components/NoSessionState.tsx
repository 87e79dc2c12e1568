import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/StatusViews";
import type { ChildOverview } from "../../../core/overview/types";

type Props = { overview: ChildOverview; onPairTablet: () => void };

export function NoSessionState({ overview: { child, remoteTablet }, onPairTablet }: Props) {
  const { t } = useTranslation("dashboard");
  const name = child.nickname;

  return remoteTablet ? (
    <EmptyState title={t("noSession.title")} message={t("noSession.message", { name })}>
      <Button variant="text" label={t("noSession.action")} onPress={onPairTablet} />
    </EmptyState>
  ) : (
    <EmptyState title={t("noTablet.title", { name })} message={t("noTablet.message")}>
      <Button icon="tablet" label={t("pairTablet")} onPress={onPairTablet} />
    </EmptyState>
  );
}
