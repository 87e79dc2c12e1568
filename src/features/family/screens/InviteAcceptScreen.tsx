import { useTranslation } from "react-i18next";

import { useInvitePreviewQuery } from "../../../atoms/queries/family";
import { Button } from "../../../components/Button";
import { Hero } from "../../../components/Hero";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { hasErrorCode } from "../../../core/api/ApiError";
import { InviteDecisionPage } from "../components/InviteDecisionPage";
import { useInviteAcceptance } from "../hooks/useInviteAcceptance";

type Props = { token: string; onClose: () => void };

/** Refusals that only the household's owner can resolve. */
const REFUSAL_CODES = [
  "inviteInvalid",
  "inviteExpired",
  "inviteRevoked",
  "inviteUsed",
  "householdFull",
  "membershipRequired",
] as const;

export function InviteAcceptScreen({ token, onClose }: Props) {
  const { t } = useTranslation(["family", "common"]);
  const previewQuery = useInvitePreviewQuery(token);
  const flow = useInviteAcceptance(token);
  const { acceptance } = flow;
  // Once accepting has begun, a refetched preview would call the invite used.
  const error = acceptance.isIdle ? previewQuery.error : acceptance.error;
  const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
  const closeButton = <Button label={t("common:actions.close")} onPress={onClose} />;
  useHardwareBack(onClose);

  if (refusalCode) {
    const title = t(`accept.refusals.${refusalCode}.title`);
    const message = t(`accept.refusals.${refusalCode}.message`);
    return (
      <Page
        hero={<Hero isLarge pose="think" title={title} message={message} />}
        footer={closeButton}
      />
    );
  }
  if (acceptance.isSuccess && flow.isChildTablet) {
    const title = t("accept.joined", { householdName: acceptance.data.name });
    const message = t("accept.joinedOnTablet");
    return (
      <Page
        hero={<Hero isLarge pose="cheer" title={title} message={message} />}
        footer={closeButton}
      />
    );
  }
  return previewQuery.data ? (
    <InviteDecisionPage {...flow} preview={previewQuery.data} onClose={onClose} />
  ) : (
    <Page title={t("accept.loadingTitle")} onBack={onClose}>
      <QueryStatus query={previewQuery} />
    </Page>
  );
}
