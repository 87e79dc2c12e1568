import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useSetChildPinMutation } from "../../../atoms/queries/children";
import { useServices } from "../../../atoms/serviceAtoms";
import { Page } from "../../../components/Page";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { tabletSettingsAtom } from "../../../core/tablet/SettingsStore";
import { NewPinForm } from "../components/NewPinForm";

type Props = { childId: string; onBack: () => void };

/** On the child's own tablet the PIN changes offline; elsewhere it goes through the server. */
export function PinSettingsScreen({ childId, onBack }: Props) {
  const { t } = useTranslation("pin");
  const { tablet } = useServices();
  const showSnackbar = useShowSnackbar();
  const remoteUpdate = useSetChildPinMutation(childId);
  const isLocal = useAtomValue(tabletSettingsAtom)?.child.id === childId;

  async function savePin(pin: string) {
    await (isLocal ? tablet.setPin(pin) : remoteUpdate.mutateAsync(pin));
    showSnackbar(t(isLocal ? "settings.savedLocally" : "settings.savedRemotely"));
    onBack();
  }

  return (
    <Page title={t("settings.title")} onBack={onBack}>
      <NewPinForm
        title={t("newPin.replaceTitle")}
        message={t("settings.message")}
        onSubmit={savePin}
      />
    </Page>
  );
}
