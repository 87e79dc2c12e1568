import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { Hero } from "../../../components/Hero";
import { Page } from "../../../components/Page";
import { Column } from "../../../components/Stack";
import { LegalLinks } from "../../membership";
import { SignInForm } from "../components/SignInForm";

type Props = { onBack: () => void };

const FormArea = styled(Column)`
  flex-grow: 1;
`;

/** Signs a parent in and stores the token on this device. */
export function SignInScreen({ onBack }: Props) {
  const { t } = useTranslation("setup");
  const { account } = useServices();

  return (
    <Page hero={<Hero title={t("signIn.title")} pose="idle" />} onBack={onBack}>
      <FormArea>
        <SignInForm onSignedIn={(credentials) => account.signIn(credentials)} />
      </FormArea>
      <LegalLinks />
    </Page>
  );
}
