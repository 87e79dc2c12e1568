import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import { logError } from "../../../core/async/logError";

type Props = { isStacked?: boolean };

export function TimeRequestButton({ isStacked }: Props) {
  const { t } = useTranslation("child");
  const { tablet } = useServices();

  return (
    <ChildButton
      variant="secondary"
      tone="play"
      icon="clock-plus-outline"
      label={t("timeRequest.action")}
      isStacked={isStacked}
      isFlexible={isStacked}
      onPress={() => tablet.requestMoreTime().catch(logError)}
    />
  );
}
