import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useResendInviteMutation, useRevokeInviteMutation } from "../../../atoms/queries/family";
import { Button } from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { Row } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import type { ApiSchemas } from "../../../core/api/types";

type Props = { invite: ApiSchemas["Invite"]; canResend: boolean };

const APPEARANCES: Record<ApiSchemas["InviteStatus"], { icon: IconName; tone: ToneName }> = {
  pending: { icon: "email-fast-outline", tone: "warning" },
  accepted: { icon: "check", tone: "break" },
  failed: { icon: "email-alert-outline", tone: "error" },
  expired: { icon: "clock-alert-outline", tone: "neutral" },
  revoked: { icon: "cancel", tone: "neutral" },
};

/** The buttons' labels line up with the row's text. */
const Actions = styled(Row)`
  margin: -8px 16px 4px 56px;
`;

export function InviteRow({ invite: { id, email, status, expiresAt }, canResend }: Props) {
  const { t } = useTranslation("family");
  const showSnackbar = useShowSnackbar();
  const resending = useResendInviteMutation(id);
  const revocation = useRevokeInviteMutation(id);

  function showError(error: unknown) {
    showSnackbar(getErrorMessage(error));
  }

  function resendInvite() {
    resending.mutateAsync().then((resent) => {
      showSnackbar(t(resent.status === "failed" ? "invite.notSent" : "invite.sent", { email }));
    }, showError);
  }

  function revokeInvite() {
    revocation.mutateAsync().then(() => showSnackbar(t("invites.revoked", { email })), showError);
  }

  return (
    <>
      <ListRow
        {...APPEARANCES[status]}
        title={email}
        description={t(`invites.status.${status}`, { date: format(expiresAt, "d MMMM") })}
      />
      {status !== "accepted" && (
        <Actions $gap="xs" $isWrapping>
          {canResend && (
            <Button
              variant="text"
              label={t("invites.resend")}
              accessibilityLabel={t("invites.resendLabel", { email })}
              isLoading={resending.isPending}
              onPress={resendInvite}
            />
          )}
          <Button
            variant="text"
            tone="error"
            label={t("invites.revoke")}
            accessibilityLabel={t("invites.revokeLabel", { email })}
            isLoading={revocation.isPending}
            onPress={revokeInvite}
          />
        </Actions>
      )}
    </>
  );
}
