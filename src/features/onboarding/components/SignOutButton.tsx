import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import { logError } from "../../../core/async/logError";

export function SignOutButton() {
  const { t } = useTranslation("setup");
  const { account } = useServices();
  const email = useAtomValue(signedInParentAtom)?.email;

  return (
    <Button
      variant="text"
      label={t("account.signOut", { email })}
      onPress={() => account.signOut().catch(logError)}
    />
  );
}
