import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Hero } from "../../../components/Hero";
import { Page } from "../../../components/Page";
import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { SignInForm } from "../components/SignInForm";

type Props = { initialEmail?: string; onBack: () => void; onDone?: () => void };

/** Signs a parent in and stores the token on this device. */
export function SignInScreen({ initialEmail, onBack, onDone }: Props) {
  const { t } = useTranslation("setup");
  const { account } = useServices();

  async function storeCredentials(credentials: ParentCredentials) {
    await account.signIn(credentials);
    onDone?.();
  }

  return (
    <Page hero={<Hero title={t("signIn.title")} pose="idle" />} onBack={onBack}>
      <SignInForm initialEmail={initialEmail} onSignedIn={storeCredentials} />
    </Page>
  );
}
