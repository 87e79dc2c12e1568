import { useTranslation } from "react-i18next";

import { useRemoveMemberMutation } from "../../../atoms/queries/family";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { ConfirmationPage } from "../../confirmation";

type Props = { memberId: string; email: string; onBack: () => void };

export function RemoveMemberScreen({ memberId, email, onBack }: Props) {
  const { t } = useTranslation("family");
  const showSnackbar = useShowSnackbar();
  const removal = useRemoveMemberMutation(memberId);

  function handleDone() {
    showSnackbar(t("remove.done", { email }));
    onBack();
  }

  return (
    <ConfirmationPage
      title={t("remove.title")}
      consequences={[
        { icon: "account-remove-outline", text: t("remove.access", { email }) },
        { icon: "dialpad", text: t("remove.pin") },
      ]}
      confirmLabel={t("remove.confirm")}
      mutation={removal}
      onBack={onBack}
      onDone={handleDone}
    />
  );
}
