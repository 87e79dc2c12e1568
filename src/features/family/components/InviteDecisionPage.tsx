import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Hero } from "../../../components/Hero";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { ApiSchemas } from "../../../core/api/types";
import { SignInForm } from "../../sign-in";
import type { useInviteAcceptance } from "../hooks/useInviteAcceptance";
import { pendingInviteAtom, updatePendingInviteAtom } from "../pendingInviteAtom";

type Props = ReturnType<typeof useInviteAcceptance> & {
  preview: ApiSchemas["InvitePreview"];
  onClose: () => void;
};

/** Asks for a sign-in if needed, then for the tap that accepts. */
export function InviteDecisionPage(props: Props) {
  const { preview, acceptance, email, isChildTablet, setCredentials, onClose } = props;
  const { t } = useTranslation("family");
  const showSnackbar = useShowSnackbar();
  const codeRecipient = useAtomValue(pendingInviteAtom)?.codeRecipient;
  const updateInvite = useSetAtom(updatePendingInviteAtom);
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(codeRecipient !== undefined);
  const isMismatch = hasErrorCode(acceptance.error, "inviteEmailMismatch");
  const hero = <Hero title={t("accept.title", preview)} message={t("accept.message", preview)} />;
  const goBack = isSwitchingAccount && email !== undefined ? closeSignIn : onClose;
  useHardwareBack(goBack);

  function closeSignIn() {
    setIsSwitchingAccount(false);
    updateInvite({ codeRecipient: undefined });
  }

  async function handleSignedIn(credentials: ParentCredentials) {
    setCredentials(credentials);
    closeSignIn();
    acceptance.reset();
  }

  function openDashboard() {
    showSnackbar(t("accept.joined", preview));
    onClose();
  }

  if (email === undefined || isSwitchingAccount) {
    return (
      <Page hero={hero} onBack={goBack}>
        <Notice tone="play" icon="account-key-outline" message={t("accept.signIn", preview)} />
        {isChildTablet && <Notice icon="cellphone" message={t("accept.signInOnTablet")} />}
        <SignInForm
          codeRecipient={codeRecipient}
          onCodeSent={(recipient) => updateInvite({ codeRecipient: recipient })}
          onSignedIn={handleSignedIn}
        />
      </Page>
    );
  }
  return (
    <Page
      hero={hero}
      onBack={onClose}
      footer={
        <>
          {!isMismatch && (
            <Button
              label={t("accept.submit")}
              isLoading={acceptance.isPending}
              onPress={() =>
                acceptance.mutate(undefined, isChildTablet ? {} : { onSuccess: openDashboard })
              }
            />
          )}
          <Button
            variant={isMismatch ? "primary" : "text"}
            label={t("accept.switchAccount")}
            isDisabled={acceptance.isPending}
            onPress={() => setIsSwitchingAccount(true)}
          />
        </>
      }
    >
      {isMismatch ? (
        <Notice tone="error" message={t("accept.mismatch", { ...preview, email })} />
      ) : (
        <ErrorNotice error={acceptance.error} />
      )}
      <ListGroup>
        <ListRow icon="account-circle-outline" title={t("accept.account")} description={email} />
        <ListRow
          icon="remote"
          tone="break"
          title={t("accept.accessTitle")}
          description={t("accept.access")}
        />
      </ListGroup>
    </Page>
  );
}
