import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Notice } from "../../../components/Notice";
import { useStoreName } from "../hooks/useStoreName";

type Props = { status: "active" | "cancelled" | "ended" };

export function ManageSubscriptionCard({ status }: Props) {
  const { t } = useTranslation("membership");
  const { dependencies } = useServices();
  const store = useStoreName();
  const opening = useMutation({
    mutationFn: () => dependencies.billing.openSubscriptionSettings(),
  });

  return (
    <Card title={t("manage.title")}>
      <MutedText variant="bodyMedium">{t(`manage.${status}`, { store })}</MutedText>
      {opening.isError && <Notice tone="error" message={t("outcomes.unreachable", { store })} />}
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t("manage.action")}
        isLoading={opening.isPending}
        onPress={opening.mutate}
      />
    </Card>
  );
}
