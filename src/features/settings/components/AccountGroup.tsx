import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useHousehold } from "../../../atoms/queries/family";
import { useServices } from "../../../atoms/serviceAtoms";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import { tabletSettingsAtom } from "../../../core/tablet/SettingsStore";
import type { OpenDestination } from "../types";
import { MembershipRow } from "./MembershipRow";

type Props = { onOpen: OpenDestination };

export function AccountGroup({ onOpen }: Props) {
  const { t } = useTranslation("settings");
  const { account } = useServices();
  const parent = useAtomValue(signedInParentAtom);
  const isPaired = useAtomValue(tabletSettingsAtom)?.mode === "paired";
  const { household, isLocal } = useSelectedChild();
  const householdName = useHousehold(household?.id)?.name;

  return (
    <>
      <ListGroup title={t("account.title")}>
        {parent && (
          <ListRow icon="account" title={t("account.signedInAs")} description={parent.email} />
        )}
        {!parent && !isPaired && (
          <ListRow
            icon="login"
            title={t("account.signIn")}
            description={t("account.signInDescription")}
            onPress={() => onOpen("TabletSignIn")}
          />
        )}
        {householdName !== undefined && (
          <ListRow
            icon="home-heart"
            title={t("account.householdName")}
            description={householdName}
            onPress={() => onOpen("HouseholdName")}
          />
        )}
        {household && (
          <MembershipRow membership={household.membership} onPress={() => onOpen("Membership")} />
        )}
        {parent && (
          <ConfirmedActionRow
            row={{ icon: "logout", tone: "neutral", title: t("account.signOut") }}
            dialog={{
              title: t("account.signOutTitle"),
              message: t(isLocal ? "account.signOutTablet" : "account.signOutPhone"),
              confirmLabel: t("account.signOutConfirm"),
            }}
            onConfirm={() => account.signOut()}
          />
        )}
      </ListGroup>
      {isPaired && <Notice icon="cellphone-link" message={t("account.paired")} />}
    </>
  );
}
