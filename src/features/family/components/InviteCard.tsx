import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Notice } from "../../../components/Notice";
import type { ApiSchemas } from "../../../core/api/types";
import { InviteForm } from "./InviteForm";

type Props = {
  household: ApiSchemas["Household"];
  family: ApiSchemas["Family"];
  onOpenMembership: () => void;
};

/** The owner's invite form, or the reason why no invite can be sent. */
export function InviteCard({ household, family, onOpenMembership }: Props) {
  const { t } = useTranslation("family");
  const { members, invites, maxMemberCount } = family;
  const pendingCount = invites.filter(({ status }) => status === "pending").length;
  const { isActive, plan } = household.membership;

  function renderContent() {
    if (!isActive) {
      return (
        <Notice
          tone="play"
          icon="lock-outline"
          message={t(plan === "none" ? "invite.needsMembership" : "invite.lapsed")}
          action={{ label: t("invite.openMembership"), onPress: onOpenMembership }}
        />
      );
    }
    return members.length + pendingCount >= maxMemberCount ? (
      <Notice message={t("invite.full", { maxMemberCount })} />
    ) : (
      <InviteForm householdId={household.id} />
    );
  }

  return (
    <Card title={t("invite.title")}>
      <MutedText variant="bodyMedium">{t("invite.message")}</MutedText>
      {renderContent()}
    </Card>
  );
}
