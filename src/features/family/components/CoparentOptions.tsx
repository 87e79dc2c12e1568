import { useTranslation } from "react-i18next";

import { useLeaveHouseholdMutation } from "../../../atoms/queries/family";
import { useServices } from "../../../atoms/serviceAtoms";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { ListGroup } from "../../../components/ListGroup";
import { Notice } from "../../../components/Notice";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import type { ApiSchemas } from "../../../core/api/types";

type Props = { household: ApiSchemas["Household"] };

export function CoparentOptions({ household: { id, name, membership } }: Props) {
  const { t } = useTranslation("family");
  const { account } = useServices();
  const showSnackbar = useShowSnackbar();
  const { isLocal: isChildTablet } = useSelectedChild();
  const leaving = useLeaveHouseholdMutation(id);

  async function leaveHousehold() {
    await leaving.mutateAsync();
    showSnackbar(t("leave.done", { name }));
    // An account outside the household must not stay signed in on its tablet.
    if (isChildTablet) {
      await account.signOut();
    }
  }

  return (
    <>
      {!membership.isActive && (
        <Notice tone="warning" icon="lock-outline" message={t("coparent.lapsed")} />
      )}
      <Notice message={t("coparent.ownerOnly")} />
      <ListGroup>
        <ConfirmedActionRow
          row={{ icon: "exit-run", tone: "error", title: t("leave.action") }}
          dialog={{
            title: t("leave.title", { name }),
            message: t("leave.message"),
            confirmLabel: t("leave.confirm"),
          }}
          onConfirm={leaveHousehold}
        />
      </ListGroup>
    </>
  );
}
