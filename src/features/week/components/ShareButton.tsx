import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { useShowSnackbar } from "../../../components/SnackbarHost";

type Props = { getText: () => string };

export function ShareButton({ getText }: Props) {
  const { t } = useTranslation("week");
  const { dependencies, parentGate } = useServices();
  const showSnackbar = useShowSnackbar();

  function shareText() {
    parentGate
      .runSystemPrompt(() => dependencies.shareSheet.shareText(getText()))
      .catch(() => showSnackbar(t("share.failed")));
  }

  return <Button icon="share-variant-outline" label={t("share.action")} onPress={shareText} />;
}
