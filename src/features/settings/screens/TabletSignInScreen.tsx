import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { SignInForm } from "../../sign-in";

type Props = { householdId: string; onBack: () => void };

/** Signs in on a single-mode tablet. Only a parent of `householdId` stays signed in. */
export function TabletSignInScreen({ householdId, onBack }: Props) {
  const { t } = useTranslation("settings");
  const { account } = useServices();
  const [refusedEmails, setRefusedEmails] = useState<string[]>([]);
  const email = refusedEmails.at(-1);

  async function storeIfMember(credentials: ParentCredentials) {
    if (await account.isHouseholdMember(credentials.token, householdId)) {
      await account.signIn(credentials);
    } else {
      await account.revokeToken(credentials.token);
      setRefusedEmails([...refusedEmails, credentials.user.email]);
    }
  }

  return (
    <Page title={t("account.signIn")} onBack={onBack}>
      {email !== undefined && <Notice tone="error" message={t("account.notMember", { email })} />}
      <SignInForm key={refusedEmails.length} onSignedIn={storeIfMember} />
    </Page>
  );
}
