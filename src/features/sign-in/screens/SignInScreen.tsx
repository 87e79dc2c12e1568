import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Hero } from "../../../components/Hero";
import { Page } from "../../../components/Page";
import { SignInForm } from "../components/SignInForm";

type Props = { onBack: () => void };

/** Signs a parent in and stores the token on this device. */
export function SignInScreen({ onBack }: Props) {
  const { t } = useTranslation("setup");
  const { account } = useServices();

  return (
    <Page hero={<Hero title={t("signIn.title")} pose="idle" />} onBack={onBack}>
      <SignInForm onSignedIn={(credentials) => account.signIn(credentials)} />
    </Page>
  );
}
