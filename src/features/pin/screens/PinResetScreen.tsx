import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { Button } from "../../../components/Button";
import { Hero } from "../../../components/Hero";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { EmptyState } from "../../../components/StatusViews";
import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { logError } from "../../../core/async/logError";
import { SignInForm } from "../../sign-in";
import { PinResetForm } from "../components/PinResetForm";

type Props = { onBack: () => void; onDone: () => void | Promise<void> };

type ResetState =
  | { stage: "signIn" }
  | { stage: "refused"; email: string }
  | { stage: "newPin"; parentToken: string };

/** Replaces a forgotten PIN. The parent's token is kept only in memory, and revoked on leaving. */
export function PinResetScreen({ onBack, onDone }: Props) {
  const { t } = useTranslation("pin");
  const { account, tablet } = useServices();
  const { child, householdId } = useTabletSettings();
  const showSnackbar = useShowSnackbar();
  const [state, setState] = useState<ResetState>({ stage: "signIn" });
  const [issuedToken, setIssuedToken] = useState<string | null>(null);

  useEffect(
    () => () => {
      if (issuedToken) {
        account.revokeToken(issuedToken).catch(logError);
      }
    },
    [account, issuedToken],
  );

  async function checkHouseholdAccess({ token, user }: ParentCredentials) {
    setIssuedToken(token);
    setState(
      (await account.isHouseholdMember(token, householdId))
        ? { stage: "newPin", parentToken: token }
        : { stage: "refused", email: user.email },
    );
  }

  async function resetPin(pin: string, parentToken: string) {
    await tablet.resetPin(pin, child.id, parentToken);
    showSnackbar(t("reset.done"));
    await onDone();
  }

  if (state.stage === "signIn") {
    return (
      <Page
        hero={<Hero pose="think" title={t("reset.title")} message={t("reset.message")} />}
        onBack={onBack}
      >
        <SignInForm onSignedIn={checkHouseholdAccess} />
        <Notice message={t("reset.sitterHint", { nickname: child.nickname })} />
      </Page>
    );
  }
  return (
    <Page title={t("reset.title")} onBack={onBack}>
      {state.stage === "refused" && (
        <EmptyState
          title={t("reset.refusedTitle")}
          message={t("reset.refusedMessage", { email: state.email, nickname: child.nickname })}
        >
          <Button label={t("reset.useOtherEmail")} onPress={() => setState({ stage: "signIn" })} />
        </EmptyState>
      )}
      {state.stage === "newPin" && (
        <PinResetForm onSubmit={(pin) => resetPin(pin, state.parentToken)} onAbandon={onBack} />
      )}
    </Page>
  );
}
